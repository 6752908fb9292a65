import type { Feature } from "../../feature";
import { exportAccount } from "./data-export";
import { deleteAccount, eraseAgain } from "./deletion";
import { hideDisplayName } from "./moderation";
import { changeAccount, readAccount } from "./profile";

export const accounts: Feature = {
  routes: {
    "GET /me": (ctx, { viewer }) => readAccount(ctx, viewer.id),
    "PATCH /me": (ctx, { viewer, body }) => changeAccount(ctx, viewer.id, body),
    "DELETE /me": (ctx, { viewer }) => ctx.transaction((tx) => deleteAccount(tx, viewer.id)),
    "GET /me/export": (ctx, { viewer }) => exportAccount(ctx, viewer.id),
  },
  jobs: [eraseAgain],
  listeners: {
    "content.hidden": (tx, { subject, id }) => subject === "profile" && hideDisplayName(tx, id),
  },
};
