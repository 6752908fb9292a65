import type {
  CarrierRoute,
  RejectionReason,
  VehicleType,
  Verification,
} from "@incotro/domain/carriers";
import type { Place } from "@incotro/domain/places";
import type { CountyCode, RegionCode } from "@incotro/domain/regions";
import type { ColumnType, Generated, GeneratedAlways, Selectable } from "kysely";

import type { Json } from "./columns";

/** A `point` of longitude and latitude, written as text and used only inside SQL. */
export type Pin = ColumnType<unknown, string, string>;

export interface CarrierTables {
  carriers: {
    user_id: string;
    tax_id: string;
    /** As typed until it is verified; then the registered one. */
    company_name: string;
    verification: Verification;
    rejection_reason: RejectionReason | null;
    /** When to ask the tax registry; null once it has answered. */
    check_due_at: Date | null;
    verified_at: Date | null;
    registered_on: string | null;
    county: CountyCode | null;
    regions: Generated<RegionCode[]>;
    routes: ColumnType<CarrierRoute[], string | undefined, string>;
    match_keys: Generated<string[]>;
    vehicle_types: Generated<VehicleType[]>;
  };
  tax_registry_turn: { next_call_at: Date };
  empty_vehicles: {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    carrier_id: string;
    vehicle_type: VehicleType;
    origin: Json<Place>;
    destination: Json<Place>;
    origin_pin: Pin;
    destination_pin: Pin;
    most_detour_km: number;
    date: string;
    /** The date as a whole number, for cursors. */
    day_number: GeneratedAlways<number>;
    capacity: string;
    note: string;
    created_at: Date;
    expires_at: Date;
    /** A deleted post keeps its row, for the chats about it. */
    deleted_at: Date | null;
  };
}

export type CarrierRow = Selectable<CarrierTables["carriers"]>;
export type EmptyVehicleRow = Selectable<CarrierTables["empty_vehicles"]>;
