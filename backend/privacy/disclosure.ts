import type { Cargo } from "@incotro/domain/cargo";
import { hidePhoneNumbers } from "@incotro/domain/phone-masking";
import { approximate, type Place } from "@incotro/domain/places";

import type { RequestRow } from "../db/tables/deals";

/** Whether these two are the request's customer and the carrier whose trip stands. */
export function isBookedPair(
  request: Pick<RequestRow, "customer_id" | "booked_carrier_id">,
  oneId: string,
  otherId: string,
): boolean {
  const { customer_id: customerId, booked_carrier_id: carrierId } = request;
  return (
    (oneId === customerId && otherId === carrierId) ||
    (oneId === carrierId && otherId === customerId)
  );
}

/**
 * The one place that releases phone numbers and addresses. Every view passes what someone wrote
 * through here, with that someone's id: viewers get their own whole, and another's once booked.
 */
export class Disclosure {
  /** For what stays masked for good, such as reviews and public profiles. */
  static readonly toAnyone = new Disclosure(null, false);

  constructor(
    private readonly viewerId: string | null,
    private readonly booked: boolean,
  ) {}

  opens(ownerId: string): boolean {
    return this.booked || ownerId === this.viewerId;
  }

  text(ownerId: string, text: string): string {
    return this.opens(ownerId) ? text : hidePhoneNumbers(text);
  }

  phone(ownerId: string, phone: string | null): string | null {
    return this.opens(ownerId) ? phone : null;
  }

  place(ownerId: string, place: Place): Place {
    return this.opens(ownerId) ? place : approximate(place);
  }

  /** The exact pin, which a verified carrier needs to judge the drive; the street line still waits. */
  breakdownPlace(ownerId: string, place: Place): Place {
    return { ...this.place(ownerId, place), lat: place.lat, lng: place.lng };
  }

  cargo(ownerId: string, { type, details }: Pick<RequestRow, "type" | "details">): Cargo {
    const shown: Record<string, unknown> = { ...details };
    for (const field in shown) {
      const value = shown[field];
      if (typeof value === "string") shown[field] = this.text(ownerId, value);
    }
    return { type, details: shown } as Cargo;
  }
}
