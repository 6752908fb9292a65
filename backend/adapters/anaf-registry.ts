import type { RejectionReason } from "@incotro/domain/carriers";
import { foldText } from "@incotro/domain/fold-text";
import { isCounty } from "@incotro/domain/regions";
import { z } from "zod";

import type { RegisteredCompany, TaxRegistry } from "./tax-registry";

const TIMEOUT_MS = 15_000;

/** By how the registration's state begins. Every other state lets a company trade. */
const CEASED_STATES: [start: string, reason: RejectionReason][] = [
  ["radiere", "struck_off"],
  ["suspendare", "suspended"],
  ["dizolvare", "dissolved"],
  ["lichid", "in_liquidation"],
];

/** Parsing drops every other field, among them a phone number that can be the owner's own. */
const recordSchema = z.object({
  date_generale: z.object({
    cui: z.number(),
    denumire: z.string().trim().min(1),
    stare_inregistrare: z.string(),
    data_inregistrare: z.iso.date().nullable().catch(null),
  }),
  stare_inactiv: z
    .object({ statusInactivi: z.boolean().nullish(), dataRadiere: z.string().trim().nullish() })
    .nullish(),
  adresa_sediu_social: z.object({ scod_JudetAuto: z.string().nullish() }).nullish(),
});
type AnafRecord = z.infer<typeof recordSchema>;

const answerSchema = z.object({
  // A record that can't be read leaves only its own company unanswered.
  found: z.array(recordSchema.nullable().catch(null)).default([]),
  notFound: z.array(z.coerce.string()).default([]),
});

function whyCeased({ date_generale, stare_inactiv }: AnafRecord): RejectionReason | null {
  if (stare_inactiv?.dataRadiere) return "struck_off";
  const state = foldText(date_generale.stare_inregistrare);
  const reason = CEASED_STATES.find(([start]) => state.startsWith(start))?.[1];
  return reason ?? (stare_inactiv?.statusInactivi ? "inactive" : null);
}

function companyOf(record: AnafRecord): RegisteredCompany {
  const county = `RO-${record.adresa_sediu_social?.scod_JudetAuto}`;
  return {
    name: record.date_generale.denumire,
    county: isCounty(county) ? county : null,
    registeredOn: record.date_generale.data_inregistrare,
    ceased: whyCeased(record),
  };
}

/** The company look-up of ANAF, Romania's tax authority. */
export function anafRegistry(url: string, timeoutMs: number = TIMEOUT_MS): TaxRegistry {
  return {
    limit: { idsPerCall: 100, msBetweenCalls: 1000 },
    async lookUp(taxIds, today) {
      const response = await fetch(url, {
        method: "POST",
        headers: { "content-type": "application/json" },
        body: JSON.stringify(taxIds.map((taxId) => ({ cui: Number(taxId), data: today }))),
        signal: AbortSignal.timeout(timeoutMs),
      });
      // The parser's own error would quote the body into the log.
      const answer = answerSchema.safeParse(await response.json().catch(() => undefined));
      // ANAF answers 404, with the usual body, when it knows none of the IDs.
      if (!answer.success || ![200, 404].includes(response.status)) {
        throw new Error(`ANAF gave no usable answer (status ${response.status}).`);
      }
      const { found, notFound } = answer.data;
      const companies = new Map<string, RegisteredCompany | "not_found">(
        notFound.map((taxId) => [taxId, "not_found"]),
      );
      for (const record of found) {
        if (record) companies.set(String(record.date_generale.cui), companyOf(record));
      }
      return companies;
    },
  };
}
