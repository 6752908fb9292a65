import { afterAll, beforeEach, expect, test } from "vitest";

import { anafRecord, OWNERS_PHONE, startLocalAnaf } from "../test/local-anaf";
import { anafRegistry } from "./anaf-registry";

const ID = "14399840";
const anaf = await startLocalAnaf();
const lookUp = (taxIds = [ID], timeoutMs?) =>
  anafRegistry(anaf.url, timeoutMs).lookUp(taxIds, "2027-03-10");
const says = (status, body) => (response) => response.writeHead(status).end(body);

beforeEach(() => void (anaf.instead = undefined));
afterAll(anaf.close);

test("it asks by number and day, and keeps only what a profile shows", async () => {
  anaf.records.set(ID, anafRecord(ID, { county: "B" }));
  expect(Object.fromEntries(await lookUp([ID, "361820"]))).toEqual({
    [ID]: {
      name: "ŞTEFAN ŞI FIII S.R.L.",
      county: "RO-B",
      registeredOn: "2015-03-02",
      ceased: null,
    },
    361820: "not_found",
  });
  expect(anaf.calls.at(-1).asked).toEqual([
    { cui: 14399840, data: "2027-03-10" },
    { cui: 361820, data: "2027-03-10" },
  ]);
});

test.each([
  [{ state: "TRANSFER(SOSIRE)" }, null],
  [{ state: "RELUARE ACTIVITATE" }, null],
  [{ state: "MODIFICARE SEDIU", county: "" }, null],
  [{ state: "RADIERE" }, "struck_off"],
  [{ state: "SUSPENDARE ACTIVITATE" }, "suspended"],
  [{ state: "DIZOLVARE CU LICHIDARE(RADIERE)" }, "dissolved"],
  [{ state: "LICHIDARE" }, "in_liquidation"],
  [{ statusInactivi: true }, "inactive"],
  [{ dataRadiere: "2024-05-06" }, "struck_off"],
])("a record with %j has ceased: %s", async (facts, ceased) => {
  anaf.records.set(ID, anafRecord(ID, facts));
  expect((await lookUp()).get(ID).ceased).toBe(ceased);
});

test("an ID listed as not found under status 404 is not found", async () => {
  expect((await lookUp(["1590082"])).get("1590082")).toBe("not_found");
});

test.each([
  ["a 404 page", says(404, "<html>Not Found</html>")],
  ["a 404 in JSON", says(404, '{"message":"no such route"}')],
  ["the firewall's page", says(200, "<html><title>Request Rejected</title></html>")],
  ["429", says(429, `{"found":[],"notFound":[${ID}]}`)],
  ["503", says(503, "")],
  ["a reset", (response) => response.destroy()],
  ["silence", () => {}, 50],
  ["the ID in neither list", says(200, '{"found":[],"notFound":[]}')],
  ["a record of another shape", says(200, `{"found":[{"cui":${ID}}],"notFound":[]}`)],
  ["broken JSON", says(200, `x${OWNERS_PHONE}`)],
])("%s says nothing about the company", async (_, instead, timeoutMs = undefined) => {
  anaf.instead = instead;
  const outcome = await lookUp([ID], timeoutMs).catch((error) => error);
  expect(outcome.get?.(ID)).toBeUndefined();
  expect(String(outcome.stack)).not.toContain(OWNERS_PHONE);
});
