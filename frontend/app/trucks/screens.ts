import type { FlowScreens } from "@/app/navigation/flow-screens";
import { AvailableTrucks } from "./available-trucks";
import type { TruckParams } from "./params";

export const truckScreens: FlowScreens<TruckParams> = {
  AvailableTrucks: { getComponent: () => AvailableTrucks },
};
