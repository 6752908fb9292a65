import type { Feature } from "../../feature";
import {
  cancelOpenRequestsOf,
  cancelRequest,
  eraseRequestsOf,
  expireRequests,
  hideRequest,
} from "./closing";
import { listMyRequests, readRequest } from "./reading";
import { dropRequestPhoto, editRequest, publishRequest } from "./writing";

export const requests: Feature = {
  routes: {
    "POST /requests": (ctx, { viewer, body }) => publishRequest(ctx, viewer.id, body),
    "GET /requests": (ctx, { viewer, query }) => listMyRequests(ctx, viewer.id, query.cursor),
    "GET /requests/:id": (ctx, { viewer, params }) => readRequest(ctx, viewer.id, params.id),
    "PATCH /requests/:id": (ctx, { viewer, params, body }) =>
      editRequest(ctx, viewer.id, params.id, body),
    "POST /requests/:id/cancel": (ctx, { viewer, params, body }) =>
      cancelRequest(ctx, viewer.id, params.id, body.reason),
  },
  jobs: [expireRequests],
  listeners: {
    "account.deleting": (tx, { userId }) => eraseRequestsOf(tx, userId),
    "account.suspended": (tx, { userId }) => cancelOpenRequestsOf(tx, userId),
    "photo.deleted": dropRequestPhoto,
    "content.hidden": (tx, { subject, id }) => subject === "request" && hideRequest(tx, id),
  },
};
