import { parsePhoneNumberFromString } from "libphonenumber-js/min";
import { z } from "zod";

import { idSchema, instantSchema, line } from "./fields";
import { LANGUAGES } from "./languages";
import { LIMITS } from "./limits";
import { sideSchema } from "./people";
import { countySchema } from "./regions";
import { because } from "./validation";

export const languageSchema = z.enum(LANGUAGES);

export const emailSchema = line(LIMITS.emailLength)
  .toLowerCase()
  .min(1)
  .regex(z.regexes.html5Email, because("invalid_email"))
  .regex(/\.[^.@]{2,}$/, because("invalid_email"));

function toE164(typed: string): string | undefined {
  const number = parsePhoneNumberFromString(typed, "RO");
  return number?.isValid() ? number.number : undefined;
}

/** A number as people type it, with Romania as the default, read into E.164. */
export const phoneSchema = line(40)
  .min(1)
  .refine((typed) => toE164(typed) !== undefined, because("invalid_phone"))
  .overwrite((typed) => toE164(typed) ?? typed);

export const notificationTogglesSchema = z.object({
  offers: z.boolean(),
  messages: z.boolean(),
  loads: z.boolean(),
});
export type NotificationToggles = z.infer<typeof notificationTogglesSchema>;

/** What an account needs before it can write anything else. */
export const profileInput = z.object({
  displayName: line(LIMITS.nameLength).min(1),
  phone: phoneSchema,
});

export const accountChanges = profileInput
  .extend({
    locale: languageSchema,
    county: countySchema.nullable(),
    notifications: notificationTogglesSchema.partial(),
  })
  .partial();
export type AccountChanges = z.infer<typeof accountChanges>;

/** An account as its owner sees it. */
export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string().nullable(),
  phone: z.string().nullable(),
  locale: languageSchema,
  roles: z.array(sideSchema),
  county: countySchema.nullable(),
  createdAt: instantSchema,
  pushTokens: z.array(z.string()),
  notifications: notificationTogglesSchema,
});
export type User = z.infer<typeof userSchema>;

export const signedInSchema = z.object({ token: z.string(), user: userSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
