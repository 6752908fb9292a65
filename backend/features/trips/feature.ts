import type { Feature } from "../../feature";
import { acceptOffer } from "./booking";
import { callOffTrip, cancelTripOf } from "./cancelling";
import { leaveTrips } from "./leaving";
import { listTrips, readTrip } from "./reading";
import { dropHandoverPhoto, stepTrip } from "./stepping";

export const trips: Feature = {
  routes: {
    "POST /offers/:id/accept": (ctx, { viewer, params, body }) =>
      acceptOffer(ctx, viewer.id, params.id, body.version),
    "GET /trips": (ctx, { viewer, query }) => listTrips(ctx, viewer.id, query),
    "GET /trips/:id": (ctx, { viewer, params }) => readTrip(ctx, viewer.id, params.id),
    "POST /trips/:id/status": (ctx, { viewer, params, body }) =>
      stepTrip(ctx, viewer.id, params.id, body),
    "POST /trips/:id/cancel": (ctx, { viewer, params, body }) =>
      callOffTrip(ctx, viewer.id, params.id, body.reason),
  },
  listeners: {
    "request.bookingCancelled": (tx, { request, reason }) => cancelTripOf(tx, request, reason),
    "photo.deleted": dropHandoverPhoto,
    "account.deleting": (tx, { userId }) => leaveTrips(tx, userId),
  },
};
