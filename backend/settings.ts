import { z } from "zod";

const httpUrl = z.url({ protocol: /^https?$/, error: "must be an http(s) address" });
const port = z.coerce.number("must be a port number").int().min(0).max(65_535);
const commaList = z
  .string()
  .transform((list) => list.split(",").map((item) => item.trim()))
  .default([]);

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, "must be a postgres:// address"),
  PUBLIC_URL: httpUrl.transform((url) => url.replace(/\/$/, "")),
  APP_SECRET: z.string().min(32, "must be 32 characters or more"),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must be an smtp:// or smtps:// address" }),
  MAIL_FROM: z.string().includes("@", "must hold an e-mail address"),
  HOST: z.string().default("127.0.0.1"),
  PORT: port.default(3000),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info", "debug"]).default("info"),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  TRUST_PROXY: commaList,
  DATABASE_QUEUE_SIZE: z.coerce.number().int().positive().default(1000),
  EVENT_LOOP_DELAY_MS: z.coerce.number().min(0).default(1000),
  WRITES_PER_MINUTE: z.coerce.number().int().positive().default(600),
  JOB_RESCUE_SECONDS: z.coerce.number().positive().default(60),
  METRICS_HOST: z.string().default("127.0.0.1"),
  METRICS_PORT: port.optional(),

  ANAF_URL: httpUrl.default("https://webservicesp.anaf.ro/api/PlatitorTvaRest/v9/tva"),
  EUR_RON_RATE: z.coerce.number("must be a number such as 5.1").positive().max(1000).default(5.1),

  MEDIA_DIR: z.string().default("media"),
  S3_URL: httpUrl
    .regex(/\/\/[^/]+:[^/]+@/, "must be https://ACCESS_KEY:SECRET_KEY@host/bucket")
    .optional(),
  S3_REGION: z.string().default("us-east-1"),

  IOS_APP_ID: z.string().optional(),
  APP_STORE_URL: httpUrl.optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_SHA256: commaList,
  PASSKEY_ORIGINS: commaList,

  OPERATOR_NAME: z.string().default("Incotro"),
  OPERATOR_CONTACT: z.string().optional(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Something that the operator must mend. Its message is all that they need to see. */
export class SetupError extends Error {}

export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = settingsSchema.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `${name}: ${message}` : `${name} is not set`;
  });
  throw new SetupError(faults.join("; "));
}
