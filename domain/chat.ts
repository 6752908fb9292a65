import { z } from "zod";

import { requestTypeSchema } from "./cargo";
import { idSchema, instantSchema, text } from "./fields";
import { LIMITS } from "./limits";
import { sideSchema } from "./people";
import { photoUrlSchema } from "./photos";
import { because } from "./validation";

/** `requestId_carrierId`, or `emptyVehicleId_customerId`: a post, and who answers it. */
export function threadIdOf(postId: string, enquirerId: string): string {
  return `${postId}_${enquirerId}`;
}

export function readThreadId(threadId: string): { postId: string; enquirerId: string } {
  const [postId = "", ...rest] = threadId.split("_");
  return { postId, enquirerId: rest.join("_") };
}

export const threadIdSchema = z
  .string()
  .toLowerCase()
  .refine(
    (threadId) =>
      Object.values(readThreadId(threadId)).every((id) => idSchema.safeParse(id).success),
    because("invalid"),
  );

export const newMessage = z
  .object({
    /** Made by the client, so that sending twice stores one message. */
    id: idSchema,
    threadId: threadIdSchema,
    text: text(LIMITS.messageLength).default(""),
    photoUrl: photoUrlSchema.nullish(),
  })
  .refine((message) => message.text !== "" || Boolean(message.photoUrl), {
    ...because("required"),
    path: ["text"],
  });
export type NewMessage = z.infer<typeof newMessage>;

export const messageSchema = z.object({
  id: idSchema,
  threadId: z.string(),
  /** Counts from 1 in each thread, so that a client can order messages and notice a gap. */
  seq: z.int(),
  senderId: idSchema,
  text: z.string(),
  photoUrl: z.string().nullable(),
  sentAt: instantSchema,
  readAt: instantSchema.nullable(),
});
export type Message = z.infer<typeof messageSchema>;

export const threadSchema = z.object({
  id: z.string(),
  requestId: idSchema.nullable(),
  emptyVehicleId: idSchema.nullable(),
  /** The post: its towns, and its type unless it is an empty vehicle. */
  subject: z.object({
    type: requestTypeSchema.nullable(),
    from: z.string(),
    to: z.string().nullable(),
  }),
  /** The viewer's side. */
  side: sideSchema,
  /** `name` is null for a former user, and `phone` until the pair is booked. */
  other: z.object({ id: idSchema, name: z.string().nullable(), phone: z.string().nullable() }),
  booked: z.boolean(),
  readOnly: z.boolean(),
  /** The carrier's latest offer on the request. */
  offerId: idSchema.nullable(),
  lastMessage: messageSchema.nullable(),
  unreadCount: z.int(),
  updatedAt: instantSchema,
});
export type Thread = z.infer<typeof threadSchema>;
