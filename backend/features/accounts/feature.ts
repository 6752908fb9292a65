import type { Feature } from "../../feature";
import { changeAccount, readAccount } from "./profile";

export const accounts: Feature = {
  routes: {
    "GET /me": (ctx, { viewer }) => readAccount(ctx, viewer.id),
    "PATCH /me": (ctx, { viewer, body }) => changeAccount(ctx, viewer.id, body),
  },
};
