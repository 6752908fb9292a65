export type TruckParams = {
  AvailableTrucks: undefined;
};
