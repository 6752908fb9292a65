import type { Feature } from "../../feature";
import { networkOf } from "../../http/network";
import { sendCode, signInWithCode, sweepSignIns } from "./email-codes";
import { endSession } from "./sessions";

export const auth: Feature = {
  routes: {
    "POST /auth/email-code": (ctx, { body, http }) => sendCode(ctx, body, networkOf(http.ip)),
    "POST /auth/email-code/verify": (ctx, { body }) => signInWithCode(ctx, body),
    "POST /auth/sign-out": (ctx, { viewer }) => endSession(ctx, viewer),
  },
  jobs: [sweepSignIns],
};
