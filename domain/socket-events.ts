import type { z } from "zod";

import type { Message, newMessage } from "./chat";
import type { ErrorBody } from "./errors";
import type { Notice } from "./notifications";

/** Names what changed and carries none of it: the app asks again, through the usual views. */
export type Change =
  | { resource: "request"; id: string }
  | { resource: "offer" | "trip"; id: string; requestId: string }
  | { resource: "thread"; id: string }
  /** A request has entered this carrier's For you or Emergencies. */
  | { resource: "feed"; requestId: string }
  /** The receiver's own carrier profile, or reviews about them. */
  | { resource: "carrier" | "review" };

export type Acknowledge<Result> = (answer: Result | ErrorBody) => void;

export interface ReadReceipt {
  threadId: string;
  readerId: string;
  /** The other side's messages up to this `seq` are read. */
  upToSeq: number;
  readAt: string;
}

export interface ClientEvents {
  join: (threadId: string, acknowledge: Acknowledge<{ threadId: string }>) => void;
  "message:send": (message: z.input<typeof newMessage>, acknowledge: Acknowledge<Message>) => void;
  "message:read": (thread: { threadId: string }, acknowledge: Acknowledge<ReadReceipt>) => void;
}

/** These reach each of a user's sockets, so a reconnect has no rooms to restore. */
export interface ServerEvents {
  "message:new": (message: Message) => void;
  "message:read": (receipt: ReadReceipt) => void;
  "notification:new": (notice: Notice) => void;
  changed: (change: Change) => void;
}
