import type { Place } from "@incotro/domain/places";
import type { RequestType } from "@incotro/domain/cargo";

/** What "Request this truck" brings to the wizard. */
export interface RequestPrefill {
  pickup: Place;
  dropoff: Place;
  date: string;
  emptyVehicleId: string;
}

export type PostRequestParams = {
  PostRequest: { type?: RequestType; prefill?: RequestPrefill } | undefined;
};
