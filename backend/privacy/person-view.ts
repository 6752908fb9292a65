import type { CarrierSummary, Person } from "@incotro/domain/people";
import { averageStars } from "@incotro/domain/reviews";
import { sql, type RawBuilder } from "kysely";

import type { Disclosure } from "./disclosure";

export interface PersonCard {
  id: string;
  name: string | null;
  reviews: number | null;
  stars: number | null;
}

export interface CarrierCard extends PersonCard {
  company: string | null;
  verified: boolean | null;
}

/** Selects the customer whose id is in that column. */
export function customerCard(idColumn: string): RawBuilder<PersonCard> {
  return sql`(
    select json_build_object('id', u.id, 'name', u.display_name, 'reviews', r.count, 'stars', r.overall)
    from users u
    left join ratings r on r.user_id = u.id and r.side = 'customer'
    where u.id = ${sql.ref(idColumn)}
  )`;
}

/** Selects the carrier whose id is in that column. */
export function carrierCard(idColumn: string): RawBuilder<CarrierCard> {
  return sql`(
    select json_build_object('id', u.id, 'name', u.display_name, 'reviews', r.count, 'stars', r.overall,
                             'company', c.company_name, 'verified', c.verification = 'verified')
    from users u
    left join ratings r on r.user_id = u.id and r.side = 'carrier'
    left join carriers c on c.user_id = u.id
    where u.id = ${sql.ref(idColumn)}
  )`;
}

export function personView(card: PersonCard, disclosure: Disclosure): Person {
  return {
    id: card.id,
    displayName: card.name && disclosure.text(card.id, card.name),
    ratingAvg: averageStars(card.stars ?? 0, card.reviews ?? 0),
    ratingCount: card.reviews ?? 0,
  };
}

export function carrierSummaryView(card: CarrierCard, disclosure: Disclosure): CarrierSummary {
  return {
    ...personView(card, disclosure),
    companyName: card.company && disclosure.text(card.id, card.company),
    verified: card.verified ?? false,
  };
}
