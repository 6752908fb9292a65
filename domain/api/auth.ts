import { z } from "zod";

import { emailSchema, languageSchema, signedInSchema } from "../accounts";
import { line } from "../fields";
import type { EndpointTable } from "./endpoint";

export const authEndpoints = {
  "GET /health": {
    summary: "200 once the server can serve",
    access: "public",
    response: z.object({ status: z.literal("ok") }),
  },
  "POST /auth/email-code": {
    summary: "Mail a sign-in code",
    access: "public",
    body: z.object({ email: emailSchema, locale: languageSchema.optional() }),
  },
  "POST /auth/email-code/verify": {
    summary: "Sign in with a code, creating the account if it is new",
    access: "public",
    body: z.object({
      email: emailSchema,
      code: line(20)
        .overwrite((typed) => typed.replace(/[\s-]/g, ""))
        .min(1),
    }),
    response: signedInSchema,
  },
  "POST /auth/sign-out": {
    summary: "Revoke this token, close its socket and forget its push token",
    access: "signedIn",
  },
} as const satisfies EndpointTable;
