import type { Feature } from "../../feature";
import { blockUser, forgetBlocksOf, listBlocks, unblockUser } from "./blocks";
import { fileReport, forgetSettledReportsOf } from "./reports";

export const safety: Feature = {
  routes: {
    "POST /reports": (ctx, { viewer, body }) => fileReport(ctx, viewer.id, body),
    "GET /blocks": (ctx, { viewer, query }) => listBlocks(ctx, viewer.id, query.cursor),
    "PUT /blocks/:userId": (ctx, { viewer, params }) => blockUser(ctx, viewer.id, params.userId),
    "DELETE /blocks/:userId": (ctx, { viewer, params }) =>
      unblockUser(ctx, viewer.id, params.userId),
  },
  listeners: {
    async "account.deleting"(tx, { userId }) {
      await forgetBlocksOf(tx, userId);
      await forgetSettledReportsOf(tx, userId);
    },
  },
};
