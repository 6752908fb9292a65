import { endpoints } from "@incotro/domain/api/endpoints";
import { ERRORS } from "@incotro/domain/errors";
import fc from "fast-check";
import { expect, test } from "vitest";

import { attemptAny, SOCKET_EVENTS } from "./any-call";
import { INPUT_OF, STAGE_OF, stageDeal } from "./every-call";
import { serverForFile } from "./server-for-file";

const RUNS_PER_FIELD = Number(process.env.RUNS_PER_FIELD ?? 12);

/** No field takes these. */
const ALWAYS_BAD = ["a\0b", "\ud83d", [[[]]]];
/** Some field may take one of these, but none may trip over it. */
const awkward = fc.oneof(
  fc.constantFrom(null, undefined, true, "", " ", {}, [], [null], { toString: 1 }, "constructor"),
  fc.constantFrom(0, -1, 0.001, 1e-320, 2 ** 31, 2 ** 53, -1e308, 1e308, "1e999", "NaN"),
  fc.constantFrom("2027-02-30", "0000-00-00", "9999-12-31", "2999-12-31", "2027-01-01T00:00Z"),
  fc.constantFrom(
    "' or 1=1 --",
    "%_\\",
    "{{x}} $t(x)",
    "<b>",
    "a\r\nb: c",
    "\u202e",
    "😀".repeat(90),
  ),
  fc.constantFrom("x".repeat(3000), Array(300).fill("RO")),
  fc
    .array(fc.constantFrom(0, 1, -1, 2 ** 31, 10 ** 15 - 1, 10 ** 20), {
      minLength: 1,
      maxLength: 5,
    })
    .map((keys) => keys.join("_")),
  fc.uuid(),
  fc.string({ unit: "binary" }),
  fc.jsonValue({ maxDepth: 2 }),
);

function pathsIn(value, path) {
  if (typeof value !== "object" || value === null) return [path];
  const keys = Array.isArray(value) ? [0] : Object.keys(value);
  return [path, ...keys.flatMap((key) => pathsIn(value[key], [...path, key]))];
}

function fieldsOf(name, input) {
  return [
    ...(name.match(/(?<=\/:)\w+/g) ?? []).map((key) => ["params", key]),
    ...Object.keys(endpoints[name]?.query?.shape ?? {}).map((key) => ["query", key]),
    ...(input.body ? pathsIn(input.body, ["body"]) : []),
  ];
}

function replaced(target, [key, ...rest], value) {
  const inner = rest.length > 0 ? replaced(target[key] ?? {}, rest, value) : value;
  return Array.isArray(target) ? [inner] : { ...target, [key]: inner };
}

/** An address holds only well-formed text, and an empty or dotted part would name another route. */
function inAddress(value) {
  const text = typeof value === "string" ? value.toWellFormed() : String(JSON.stringify(value));
  return text.replace(/^\.*$/, "-");
}

const server = await serverForFile();
const takesInput = (name) => name in INPUT_OF || endpoints[name].query;

test.each([...Object.keys(endpoints).filter(takesInput), ...SOCKET_EVENTS])(
  "%s refuses bad input by naming the cause, and never fails",
  async (name) => {
    const deal = await stageDeal(server, STAGE_OF[name]);
    const good = (await INPUT_OF[name]?.(deal)) ?? {};
    const fields = fieldsOf(name, good);
    const callers =
      name === "POST /offers" ? [await server.carrier()] : [deal.customer, deal.carrier];

    async function statusesWith(path, value) {
      // A call whose id has been seen is answered without being read, so each gets a new one.
      const base = ["POST /requests", "message:send"].includes(name) ? INPUT_OF[name](deal) : good;
      const input = replaced(base, path, path[0] === "body" ? value : inAddress(value));
      const answers = await Promise.all(callers.map((caller) => attemptAny(caller, name, input)));
      for (const { status, code, fields = {} } of answers.filter(({ status }) => status >= 300)) {
        expect(status, path.join(".")).toBeLessThan(500);
        expect(ERRORS[code]?.[0]).toBe(status);
        if (code === "invalid") expect(Object.keys(fields)).not.toEqual([]);
      }
      return answers.map(({ status }) => status);
    }

    // WebAuthn leaves room for extensions, so what they hold is not ours to refuse.
    for (const path of fields.filter((path) => !path.includes("clientExtensionResults"))) {
      for (const value of path[0] === "body" ? ALWAYS_BAD : ["a\0b"]) {
        const statuses = await statusesWith(path, value);
        expect(
          Math.min(...statuses),
          `${path.join(".")} = ${JSON.stringify(value)}`,
        ).toBeGreaterThanOrEqual(400);
      }
    }
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...fields), awkward, async (path, value) => {
        await statusesWith(path, value);
      }),
      { seed: 8, numRuns: RUNS_PER_FIELD * fields.length, endOnFailure: true, unbiased: true },
    );
  },
);
