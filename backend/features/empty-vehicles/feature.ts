import type { Feature } from "../../feature";
import { inviteCarrier, inviteRequestedTruck, listPassingTrucks } from "./passing-trucks";
import { listVehicles, readVehicle } from "./reading";
import { listReturnLoads } from "./return-loads";
import { forgetWay, noteWay } from "./ways";
import { deleteVehicle, editVehicle, eraseVehiclesOf, postVehicle, takeDown } from "./writing";

export const emptyVehicles: Feature = {
  routes: {
    "GET /empty-vehicles": (ctx, { viewer, query }) => listVehicles(ctx, viewer.id, query),
    "POST /empty-vehicles": (ctx, { viewer, body }) => postVehicle(ctx, viewer.id, body),
    "GET /empty-vehicles/:id": (ctx, { viewer, params }) => readVehicle(ctx, viewer.id, params.id),
    "PATCH /empty-vehicles/:id": (ctx, { viewer, params, body }) =>
      editVehicle(ctx, viewer.id, params.id, body),
    "DELETE /empty-vehicles/:id": (ctx, { viewer, params }) =>
      deleteVehicle(ctx, viewer.id, params.id),
    "GET /empty-vehicles/:id/loads": (ctx, { viewer, params, query }) =>
      listReturnLoads(ctx, viewer.id, params.id, query.cursor),
    "GET /requests/:id/trucks": (ctx, { viewer, params, query }) =>
      listPassingTrucks(ctx, viewer.id, params.id, query.cursor),
    "POST /empty-vehicles/:id/invite": (ctx, { viewer, params, body }) =>
      inviteCarrier(ctx, viewer.id, params.id, body.requestId),
  },
  listeners: {
    async "request.published"(tx, { request, emptyVehicleId }) {
      await noteWay(tx, request);
      if (emptyVehicleId) await inviteRequestedTruck(tx, request, emptyVehicleId);
    },
    async "request.edited"(tx, { request }) {
      await forgetWay(tx, request);
      await noteWay(tx, request);
    },
    "request.reopened": (tx, { request }) => noteWay(tx, request),
    "request.closed": (tx, { request }) => forgetWay(tx, request),
    "account.deleting": (tx, { userId }) => eraseVehiclesOf(tx, userId),
    "account.suspended": (tx, { userId }) => takeDown(tx, "carrier_id", userId),
    "content.hidden": (tx, { subject, id }) =>
      subject === "profile" && takeDown(tx, "carrier_id", id),
  },
};
