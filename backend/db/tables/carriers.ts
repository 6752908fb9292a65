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

/** A place as a unit vector. */
export type WayEnd<Name extends string> = Record<`${Name}_${"x" | "y" | "z"}`, number>;

export interface VehicleWay extends WayEnd<"origin" | "destination"> {
  most_detour_km: number;
  /** A box of longitude and latitude around every load that could fit. */
  reach: string;
}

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
  empty_vehicles: VehicleWay & {
    id: Generated<string>;
    seq: GeneratedAlways<number>;
    carrier_id: string;
    vehicle_type: VehicleType;
    origin: Json<Place>;
    destination: Json<Place>;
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
