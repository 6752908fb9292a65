export type CarrierParams = {
  LoadDetail: { requestId: string };
  CarrierProfile: { carrierId: string };
  CarrierOnboarding: undefined;
};
