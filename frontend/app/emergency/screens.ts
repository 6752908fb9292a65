import type { FlowScreens } from "@/app/navigation/flow-screens";
import type { EmergencyParams } from "./params";

export const emergencyScreens: FlowScreens<EmergencyParams> = {};
