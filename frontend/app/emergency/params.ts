export type EmergencyParams = {
  Emergency: undefined;
};
