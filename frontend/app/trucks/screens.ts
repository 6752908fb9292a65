import type { FlowScreens } from "@/app/navigation/flow-screens";
import type { TruckParams } from "./params";

export const truckScreens: FlowScreens<TruckParams> = {};
