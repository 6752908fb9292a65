import type { Cargo, RequestType } from "@incotro/domain/cargo";
import type { Currency } from "@incotro/domain/money";
import type { OfferStage, OfferStatus } from "@incotro/domain/negotiation";
import type { OfferHistoryEntry } from "@incotro/domain/offers";
import type { Side } from "@incotro/domain/people";
import type { Place } from "@incotro/domain/places";
import type { RequestStatus } from "@incotro/domain/requests";
import type { ReviewAspect } from "@incotro/domain/reviews";
import type { TripStatus } from "@incotro/domain/trip-rules";
import type { Booking, Cancellation } from "@incotro/domain/trips";
import type { Generated, GeneratedAlways, Selectable } from "kysely";

import type { Json } from "./columns";

export type StoredHistoryEntry = Omit<OfferHistoryEntry, "price"> & { priceMinor: number };

export interface StoredTripEvent {
  status: TripStatus;
  at: string;
  photoIds: string[];
}

export interface DealTables {
  requests: {
    id: string;
    seq: GeneratedAlways<number>;
    customer_id: string;
    type: RequestType;
    details: Json<Cargo["details"]>;
    pickup: Json<Place>;
    dropoff: Json<Place | null>;
    /** The pickup's, in which the request's days are counted. */
    time_zone: string;
    date_from: string;
    date_to: string;
    photo_ids: string[];
    description: string;
    distance_km: number | null;
    /** Read it through `statusAt`: an open request may have expired since. */
    status: RequestStatus;
    active: GeneratedAlways<0 | 1>;
    accepted_offer_id: string | null;
    /** Set while a trip stands. This is what opens contact details. */
    booked_carrier_id: string | null;
    created_at: Date;
    expires_at: Date;
    hidden_at: Date | null;
  };
  offers: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    request_id: string;
    carrier_id: string;
    price_minor: number;
    currency: Currency;
    pickup_date: string;
    delivery_date: string;
    eta_minutes: number | null;
    status: OfferStatus;
    live: GeneratedAlways<0 | 1>;
    stage: OfferStage;
    rounds: Generated<number>;
    version: Generated<number>;
    history: Json<StoredHistoryEntry[]>;
    updated_at: Date;
  };
  trips: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    request_id: string;
    offer_id: string;
    customer_id: string;
    carrier_id: string;
    status: TripStatus;
    active: GeneratedAlways<0 | 1>;
    events: Json<StoredTripEvent[]>;
    booking: Json<Booking>;
    no_show_from: Date;
    cancellation: Json<Cancellation | null>;
    created_at: Date;
  };
  reviews: Record<ReviewAspect, number> & {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    trip_id: string;
    author_id: string;
    target_id: string;
    target_side: Side;
    comment: string;
    created_at: Date;
    hidden_at: Date | null;
  };
  ratings: Record<ReviewAspect, number> & { user_id: string; side: Side; count: number };
}

export type RequestRow = Selectable<DealTables["requests"]>;
export type OfferRow = Selectable<DealTables["offers"]>;
export type TripRow = Selectable<DealTables["trips"]>;
export type ReviewRow = Selectable<DealTables["reviews"]>;
