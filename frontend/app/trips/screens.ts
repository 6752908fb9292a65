import type { FlowScreens } from "@/app/navigation/flow-screens";
import type { TripParams } from "./params";

export const tripScreens: FlowScreens<TripParams> = {};
