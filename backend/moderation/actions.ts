import { idSchema, line } from "@incotro/domain/fields";
import { LIMITS } from "@incotro/domain/limits";
import { REPORT_SUBJECTS } from "@incotro/domain/safety";
import { parseOrRefuse } from "@incotro/domain/validation";
import { z } from "zod";

import type { Transaction } from "../context";
import { deleteAccount } from "../features/accounts/deletion";
import { findUserId, setSuspended } from "../features/accounts/moderation";
import { releaseTaxId } from "../features/carriers/verification";
import { deletePhotoAt } from "../features/media/photo-files";
import { closeStuckTrip } from "../features/trips/cancelling";
import { notFound } from "../refusals";

export interface Action {
  summary: string;
  parameters: Record<string, z.ZodType>;
  /** Gives what was acted on, for the record: ids, never an e-mail address. */
  run: (tx: Transaction, words: string[], reason: string) => Promise<string>;
}

function action<Shape extends Action["parameters"]>(
  summary: string,
  parameters: Shape,
  run: (tx: Transaction, input: z.output<z.ZodObject<Shape>>, reason: string) => Promise<string>,
): Action {
  return {
    summary,
    parameters,
    run(tx, words, reason) {
      const named = Object.keys(parameters).map((name, index) => [name, words[index]]);
      const schema = z.object(parameters) as z.ZodObject<Shape>;
      return run(tx, parseOrRefuse(schema, Object.fromEntries(named)), reason);
    },
  };
}

function actionOnUser(
  summary: string,
  run: (tx: Transaction, userId: string) => Promise<void>,
): Action {
  const idOrEmail = line(LIMITS.emailLength).toLowerCase();
  return action(summary, { idOrEmail }, async (tx, input) => {
    const userId = await findUserId(tx, input.idOrEmail);
    await run(tx, userId);
    return `user ${userId}`;
  });
}

export const ACTIONS: Record<string, Action> = {
  settle: action(
    "Close a report",
    {
      number: z
        .string()
        .regex(/^\d{1,15}$/)
        .transform(Number),
    },
    async (tx, { number }) => {
      await tx.db
        .updateTable("reports")
        .set({ settled_at: tx.now() })
        .where("number", "=", number)
        .where("settled_at", "is", null)
        .returning("number")
        .executeTakeFirstOrThrow(notFound);
      return `report ${number}`;
    },
  ),
  hide: action(
    "Take content out of sight",
    { subject: z.enum(REPORT_SUBJECTS), id: idSchema },
    async (tx, content) => {
      await tx.announce("content.hidden", content);
      return `${content.subject} ${content.id}`;
    },
  ),
  "delete-photo": action(
    "Delete a photo for good, so that its address stops working",
    { address: z.string() },
    async (tx, { address }) => `photo ${await deletePhotoAt(tx, address)}`,
  ),
  suspend: actionOnUser(
    "Sign a user out, keep them out, and close what they have on the market",
    (tx, userId) => setSuspended(tx, userId, true),
  ),
  reinstate: actionOnUser("Let a suspended user sign in again", (tx, userId) =>
    setSuspended(tx, userId, false),
  ),
  "delete-account": actionOnUser(
    "Delete an account for good, when its owner has asked by e-mail",
    deleteAccount,
  ),
  "release-tax-id": action(
    "Take a tax ID from the carrier that holds it, so that its company can claim it",
    { taxId: z.string() },
    async (tx, { taxId }) => `user ${await releaseTaxId(tx, taxId)}`,
  ),
  "close-trip": action(
    "End a trip that its carrier has stopped updating",
    { id: idSchema, outcome: z.enum(["delivered", "cancelled"]) },
    async (tx, { id, outcome }, reason) => {
      await closeStuckTrip(tx, id, outcome, reason);
      return `trip ${id} as ${outcome}`;
    },
  ),
};
