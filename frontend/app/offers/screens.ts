import type { FlowScreens } from "@/app/navigation/flow-screens";
import { MakeOffer } from "./make-offer";
import { OfferDetail } from "./offer-detail";
import type { OfferParams } from "./params";

export const offerScreens: FlowScreens<OfferParams> = {
  OfferDetail: { getComponent: () => OfferDetail },
  MakeOffer: { getComponent: () => MakeOffer },
};
