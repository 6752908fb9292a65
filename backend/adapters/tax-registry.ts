import type { RejectionReason } from "@incotro/domain/carriers";
import type { CountyCode } from "@incotro/domain/regions";

export interface RegisteredCompany {
  name: string;
  county: CountyCode | null;
  registeredOn: string | null;
  /** Why it may not trade, if it may not. */
  ceased: RejectionReason | null;
}

export interface TaxRegistry {
  /** What the registry allows of all our processes together. */
  limit?: { idsPerCall: number; msBetweenCalls: number };
  /** An ID missing from the answer, like a rejection, means that the registry couldn't say. */
  lookUp: (
    taxIds: string[],
    today: string,
  ) => Promise<Map<string, RegisteredCompany | "not_found">>;
}
