import { z } from "zod";

import { accountChanges, signedInSchema, userSchema } from "../accounts";
import { idSchema, instantSchema, line, pageOf, pageQuery } from "../fields";
import { LIMITS } from "../limits";
import { noticeSchema } from "../notifications";
import { blockSchema, newReport } from "../safety";
import type { EndpointTable } from "./endpoint";

export const passkeyName = line(LIMITS.nameLength).min(1);
const passkeySchema = z.object({
  id: idSchema,
  name: z.string(),
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});
export type Passkey = z.infer<typeof passkeySchema>;

// The WebAuthn library checks the rest of these two shapes.
const webAuthnOptions = z.looseObject({ challenge: z.string() });
const webAuthnCredential = z.looseObject({
  id: line(1400).min(1),
  response: z.looseObject({ clientDataJSON: z.string() }),
});

export const accountEndpoints = {
  "POST /auth/passkey/options": {
    summary: "Start signing in with a passkey",
    access: "public",
    response: webAuthnOptions,
  },
  "POST /auth/passkey/verify": {
    summary: "Sign in with the authenticator's assertion",
    access: "public",
    body: webAuthnCredential,
    response: signedInSchema,
  },

  "GET /me": { summary: "My account", response: userSchema },
  "PATCH /me": {
    summary: "Change my account",
    access: "signedIn",
    body: accountChanges,
    response: userSchema,
  },
  "DELETE /me": { summary: "Delete my account", access: "signedIn" },
  "GET /me/export": {
    summary: "All that is stored about me",
    response: z.record(z.string(), z.unknown()),
  },
  "PUT /me/push-token": {
    summary: "Register this device's push token, until it signs out",
    access: "signedIn",
    body: z.object({ token: line(LIMITS.pushTokenLength).min(1) }),
  },

  "GET /me/passkeys": { summary: "My passkeys", response: pageOf(passkeySchema) },
  "POST /me/passkeys/options": { summary: "Start adding a passkey", response: webAuthnOptions },
  "POST /me/passkeys": {
    summary: "Add the passkey that the authenticator made",
    body: z.object({ name: passkeyName, credential: webAuthnCredential }),
    response: passkeySchema,
  },
  "PATCH /me/passkeys/:id": {
    summary: "Rename a passkey",
    body: z.object({ name: passkeyName }),
    response: passkeySchema,
  },
  "DELETE /me/passkeys/:id": { summary: "Remove a passkey" },

  "GET /notifications": {
    summary: "My notifications, newest first",
    query: pageQuery,
    response: pageOf(noticeSchema),
  },
  "POST /notifications/read": { summary: "Mark my notifications as read" },
  "GET /me/unread": {
    summary: "The counts on the bell and the Messages tab",
    response: z.object({ notifications: z.int(), messages: z.int() }),
  },

  "POST /reports": { summary: "Report a request, message, review or profile", body: newReport },
  "GET /blocks": {
    summary: "The users whom I have blocked",
    query: pageQuery,
    response: pageOf(blockSchema),
  },
  "PUT /blocks/:userId": { summary: "Block a user" },
  "DELETE /blocks/:userId": { summary: "Unblock a user" },
} as const satisfies EndpointTable;
