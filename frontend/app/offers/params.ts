export type OfferParams = {
  OfferDetail: { offerId: string };
  MakeOffer: { requestId: string; truckDay?: string };
};
