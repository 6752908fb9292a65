import type { Feature } from "../../feature";
import { checkCompanies } from "./company-check";
import { readDashboardCounts } from "./dashboard";
import { changeCoverage, eraseCarrier, readCarrier } from "./profile";
import { hideClaimedName, verifyCompany } from "./verification";

export const carriers: Feature = {
  routes: {
    "POST /carriers/verify": (ctx, { viewer, body }) => verifyCompany(ctx, viewer.id, body),
    "GET /carriers/me": (ctx, { viewer }) => readCarrier(ctx, viewer.id, viewer.id),
    "PATCH /carriers/me": (ctx, { viewer, body }) => changeCoverage(ctx, viewer.id, body),
    "GET /carriers/me/counts": (ctx, { viewer }) => readDashboardCounts(ctx, viewer.id),
    "GET /carriers/:userId": (ctx, { viewer, params }) =>
      readCarrier(ctx, viewer.id, params.userId),
  },
  jobs: [checkCompanies],
  listeners: {
    "account.deleting": (tx, { userId }) => eraseCarrier(tx, userId),
    "content.hidden": (tx, { subject, id }) => subject === "profile" && hideClaimedName(tx, id),
  },
};
