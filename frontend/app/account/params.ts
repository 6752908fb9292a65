export type AccountParams = {
  Notifications: undefined;
};
