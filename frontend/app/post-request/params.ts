import type { Place } from "@incotro/domain/places";
import type { RequestType } from "@incotro/domain/cargo";
import type { TransportRequest } from "@incotro/domain/requests";

/** What "Request this truck" brings to the wizard. */
export interface RequestPrefill {
  pickup: Place;
  dropoff: Place;
  date: string;
  emptyVehicleId: string;
}

export type PostRequestParams = {
  PostRequest:
    { type?: RequestType; prefill?: RequestPrefill; copyOf?: TransportRequest } | undefined;
  EditRequest: { requestId: string };
};
