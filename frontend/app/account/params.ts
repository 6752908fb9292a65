export type AccountParams = {
  Notifications: undefined;
  NotificationSettings: undefined;
  EditProfile: undefined;
  LanguageSettings: undefined;
  Passkeys: undefined;
  BlockedPeople: undefined;
  DeleteAccount: undefined;
};
