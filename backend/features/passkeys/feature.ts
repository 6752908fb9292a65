import type { Feature } from "../../feature";
import { sweepChallenges } from "./challenges";
import {
  addPasskey,
  listPasskeys,
  newPasskeyOptions,
  removePasskey,
  removePasskeysOf,
  renamePasskey,
} from "./keyring";
import { signInOptions, signInWithPasskey } from "./signing-in";

export const passkeys: Feature = {
  routes: {
    "POST /auth/passkey/options": signInOptions,
    "POST /auth/passkey/verify": (ctx, { body }) => signInWithPasskey(ctx, body),
    "GET /me/passkeys": (ctx, { viewer }) => listPasskeys(ctx, viewer.id),
    "POST /me/passkeys/options": (ctx, { viewer }) => newPasskeyOptions(ctx, viewer.id),
    "POST /me/passkeys": (ctx, { viewer, body }) => addPasskey(ctx, viewer.id, body),
    "PATCH /me/passkeys/:id": (ctx, { viewer, params, body }) =>
      renamePasskey(ctx, viewer.id, params.id, body.name),
    "DELETE /me/passkeys/:id": (ctx, { viewer, params }) =>
      removePasskey(ctx, viewer.id, params.id),
  },
  jobs: [sweepChallenges],
  listeners: { "account.deleting": (tx, { userId }) => removePasskeysOf(tx, userId) },
};
