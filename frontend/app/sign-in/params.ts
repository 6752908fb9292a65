export type SignInParams = {
  Welcome: undefined;
};

export type SetupParams = {
  ChooseLanguage: undefined;
};
