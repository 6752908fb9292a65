import type { FlowScreens } from "@/app/navigation/flow-screens";
import type { OfferParams } from "./params";

export const offerScreens: FlowScreens<OfferParams> = {};
