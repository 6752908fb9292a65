import { messageSchema, threadSchema } from "../chat";
import { pageOf, pageQuery } from "../fields";
import { offerSchema } from "../offers";
import type { EndpointTable } from "./endpoint";

export const chatEndpoints = {
  "GET /threads": {
    summary: "My conversations, latest first",
    query: pageQuery,
    response: pageOf(threadSchema),
  },
  "GET /threads/:threadId": {
    summary: "A conversation with its latest offer, also one that I may start but have not yet",
    response: threadSchema.extend({ offer: offerSchema.nullable() }),
  },
  "GET /threads/:threadId/messages": {
    summary: "Its messages, newest first",
    query: pageQuery,
    response: pageOf(messageSchema),
  },
} as const satisfies EndpointTable;
