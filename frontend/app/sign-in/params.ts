export type SignInParams = {
  Welcome: undefined;
  EnterEmail: undefined;
  EnterCode: { email: string };
};

export type SetupParams = {
  StartSetup: undefined;
  FirstProfile: undefined;
  PasskeyOffer: undefined;
};
