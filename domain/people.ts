import { z } from "zod";

import { idSchema } from "./fields";

export const sideSchema = z.enum(["customer", "carrier"]);
export type Side = z.infer<typeof sideSchema>;

export function otherSide(side: Side): Side {
  return side === "customer" ? "carrier" : "customer";
}

/** Someone as others see them, rated on the side that they play here. */
export const personSchema = z.object({
  id: idSchema,
  /** Null for a former user. */
  displayName: z.string().nullable(),
  /** 0 while `ratingCount` is 0. */
  ratingAvg: z.number(),
  ratingCount: z.int(),
});
export type Person = z.infer<typeof personSchema>;

export const carrierSummarySchema = personSchema.extend({
  companyName: z.string().nullable(),
  verified: z.boolean(),
});
export type CarrierSummary = z.infer<typeof carrierSummarySchema>;

/** Nothing but the profile can be written until this holds. */
export function hasProfile(user: { displayName: string | null; phone: string | null }): boolean {
  return user.displayName !== null && user.phone !== null;
}
