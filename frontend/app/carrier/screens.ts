import type { FlowScreens, TabScreen } from "@/app/navigation/flow-screens";
import { CarrierCoverage } from "./carrier-coverage";
import { CarrierTab } from "./carrier-dashboard";
import { CarrierOnboarding } from "./carrier-onboarding";
import { CarrierReviews } from "./carrier-reviews";
import { CarrierSettings } from "./carrier-settings";
import { CarrierTrips } from "./carrier-trips";
import { CarrierVerification } from "./carrier-verification";
import { Emergencies } from "./emergencies";
import { EmptyVehicleEditor } from "./empty-vehicle-editor";
import { EmptyVehicleLoads } from "./empty-vehicle-loads";
import { EmptyVehicles } from "./empty-vehicles";
import { ForYou } from "./for-you";
import { LoadDetail } from "./load-detail";
import { MyOffers } from "./my-offers";
import type { CarrierParams } from "./params";
import { PublicProfile } from "./public-profile";

export const carrierTab: TabScreen = () => CarrierTab;

export const carrierScreens: FlowScreens<CarrierParams> = {
  CarrierOnboarding: { getComponent: () => CarrierOnboarding },
  CarrierVerification: { getComponent: () => CarrierVerification },
  CarrierCoverage: { getComponent: () => CarrierCoverage },
  CarrierSettings: { getComponent: () => CarrierSettings },
  CarrierProfile: { getComponent: () => PublicProfile },
  ForYou: { getComponent: () => ForYou },
  Emergencies: { getComponent: () => Emergencies },
  MyOffers: { getComponent: () => MyOffers },
  CarrierTrips: { getComponent: () => CarrierTrips },
  CarrierReviews: { getComponent: () => CarrierReviews },
  EmptyVehicles: { getComponent: () => EmptyVehicles },
  EmptyVehicleEditor: { getComponent: () => EmptyVehicleEditor },
  EmptyVehicleLoads: { getComponent: () => EmptyVehicleLoads },
  LoadDetail: { getComponent: () => LoadDetail },
};
