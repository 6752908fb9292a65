import type { FlowScreens } from "@/app/navigation/flow-screens";
import type { TripParams } from "./params";
import { ReviewForm } from "./review-form";
import { TripTracker } from "./trip-tracker";

export const tripScreens: FlowScreens<TripParams> = {
  TripTracker: { getComponent: () => TripTracker },
  ReviewForm: { getComponent: () => ReviewForm },
};
