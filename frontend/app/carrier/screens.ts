import type { FlowScreens, TabScreen } from "@/app/navigation/flow-screens";
import type { CarrierParams } from "./params";

export const carrierTab: TabScreen = () => () => null;

export const carrierScreens: FlowScreens<CarrierParams> = {};
