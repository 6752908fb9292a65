import type { FlowScreens } from "@/app/navigation/flow-screens";
import { Emergency } from "./emergency";
import type { EmergencyParams } from "./params";

export const emergencyScreens: FlowScreens<EmergencyParams> = {
  Emergency: { getComponent: () => Emergency },
};
