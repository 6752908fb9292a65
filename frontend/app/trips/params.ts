export type TripParams = {
  TripTracker: { tripId: string };
  ReviewForm: { tripId: string };
};
