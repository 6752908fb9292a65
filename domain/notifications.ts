import { z } from "zod";

import { idSchema, instantSchema } from "./fields";

export const noticeSchema = z.object({
  id: idSchema,
  kind: z.string(),
  /** In the receiver's language. */
  title: z.string(),
  body: z.string(),
  /** A tap opens the first of these that is set, or else the carrier's own profile. */
  threadId: z.string().nullable(),
  tripId: idSchema.nullable(),
  offerId: idSchema.nullable(),
  requestId: idSchema.nullable(),
  createdAt: instantSchema,
  readAt: instantSchema.nullable(),
});
/** A stored notification; named so as not to shadow the platform's `Notification`. */
export type Notice = z.infer<typeof noticeSchema>;
