import type { EmptyVehicle } from "@incotro/domain/empty-vehicles";
import type { CarrierSummary } from "@incotro/domain/people";

export type CarrierParams = {
  /** The tax ID form, for a first check or a new one. */
  CarrierOnboarding: undefined;
  CarrierVerification: undefined;
  CarrierCoverage: { onboarding: true } | undefined;
  CarrierSettings: undefined;
  /** `summary` is what the row that was tapped shows, to draw until the profile comes. */
  CarrierProfile: { carrierId: string; summary?: CarrierSummary };
  ForYou: undefined;
  Emergencies: undefined;
  MyOffers: undefined;
  CarrierTrips: undefined;
  CarrierReviews: undefined;
  EmptyVehicles: undefined;
  EmptyVehicleEditor: { vehicle: EmptyVehicle } | undefined;
  EmptyVehicleLoads: { vehicleId: string };
  /** `truckDay` is the date of the empty vehicle that the load was found for. */
  LoadDetail: { requestId: string; truckDay?: string };
};
