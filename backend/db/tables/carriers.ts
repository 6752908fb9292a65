import type {
  CarrierRoute,
  RejectionReason,
  VehicleType,
  Verification,
} from "@incotro/domain/carriers";
import type { CountyCode, RegionCode } from "@incotro/domain/regions";
import type { ColumnType, Generated } from "kysely";

export interface CarrierTables {
  carriers: {
    user_id: string;
    tax_id: string;
    company_name: string;
    verification: Verification;
    rejection_reason: RejectionReason | null;
    verified_at: Date | null;
    registered_on: string | null;
    county: CountyCode | null;
    regions: Generated<RegionCode[]>;
    routes: ColumnType<CarrierRoute[], string | undefined, string>;
    vehicle_types: Generated<VehicleType[]>;
  };
}
