import { inspect, parseArgs } from "node:util";

import { LIMITS } from "@incotro/domain/limits";
import { z } from "zod";

import type { Context } from "../context";
import { SetupError } from "../settings";
import { ACTIONS, type Action } from "./actions";
import { LISTINGS } from "./listings";

function usageOf(name: string, { parameters }: Action): string {
  const words = Object.entries(parameters).map(
    ([parameter, schema]) =>
      `<${schema instanceof z.ZodEnum ? schema.options.join("|") : parameter}>`,
  );
  return `${name} ${words.join(" ")} --reason <text>`;
}

const USAGE = [
  "Usage: npm run operator -- <command>\n",
  ...Object.entries(LISTINGS).map(([name, { summary }]) => `  ${name}\n      ${summary}`),
  ...Object.entries(ACTIONS).map(
    ([name, action]) => `  ${usageOf(name, action)}\n      ${action.summary}`,
  ),
].join("\n");

function readWords(args: string[]): { words: string[]; reason: string } {
  try {
    const options = { reason: { type: "string", default: "" } } as const;
    const { positionals, values } = parseArgs({ args, options, allowPositionals: true });
    return { words: positionals, reason: values.reason.trim() };
  } catch {
    throw new SetupError(USAGE);
  }
}

/** Reads a command line into its work, which gives what to print. */
export function readCommand(args: string[], operator: string): (ctx: Context) => Promise<string> {
  const {
    words: [name = "", ...words],
    reason,
  } = readWords(args);

  const listing = new Map(Object.entries(LISTINGS)).get(name);
  if (listing) {
    // `inspect` escapes control characters, so that users' text can't drive the terminal.
    return async (ctx) =>
      (await listing.read(ctx)).map((row) => inspect(row)).join("\n") || "None.";
  }

  const action = new Map(Object.entries(ACTIONS)).get(name);
  if (!action) throw new SetupError(USAGE);
  if (!reason || words.length !== Object.keys(action.parameters).length) {
    throw new SetupError(`Usage: npm run operator -- ${usageOf(name, action)}`);
  }
  if (reason.length > LIMITS.noteLength) {
    throw new SetupError(`The reason can have ${LIMITS.noteLength} characters at most.`);
  }
  return (ctx) =>
    ctx.transaction(async (tx) => {
      const target = await action.run(tx, words, reason);
      await tx.db
        .insertInto("operator_actions")
        .values({ operator, action: name, target, reason, taken_at: tx.now() })
        .execute();
      return `Done: ${name}, ${target}`;
    });
}
