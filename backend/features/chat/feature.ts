import { newMessage, threadIdSchema } from "@incotro/domain/chat";
import { parseOrRefuse } from "@incotro/domain/validation";
import { z } from "zod";

import type { Feature } from "../../feature";
import { readOffer } from "../offers/reading";
import { hideMessage, noteOffer, refreshThreadsBetween, refreshThreadsOn } from "./activity";
import { enterThread } from "./membership";
import { listMessages, listThreads, markThreadRead, readThread } from "./reading";
import { sendMessage } from "./sending";

const namedThread = z.object({ threadId: threadIdSchema });

export const chat: Feature = {
  routes: {
    "GET /threads": (ctx, { viewer, query }) => listThreads(ctx, viewer.id, query.cursor),
    async "GET /threads/:threadId"(ctx, { viewer, params }) {
      const thread = await readThread(ctx, viewer.id, params.threadId);
      const offer = thread.offerId ? await readOffer(ctx, viewer.id, thread.offerId) : null;
      return { ...thread, offer };
    },
    "GET /threads/:threadId/messages": (ctx, { viewer, params, query }) =>
      listMessages(ctx, viewer.id, params.threadId, query.cursor),
  },
  socket: {
    // Events follow the user, not a room, so joining only confirms that the thread is theirs.
    join: {
      access: "signedIn",
      async handle(ctx, viewer, payload) {
        const { threadId } = parseOrRefuse(namedThread, { threadId: payload });
        await enterThread(ctx, viewer.id, threadId);
        return { threadId };
      },
    },
    "message:send": {
      access: "member",
      handle: (ctx, viewer, payload) =>
        sendMessage(ctx, viewer.id, parseOrRefuse(newMessage, payload)),
    },
    "message:read": {
      access: "member",
      handle: (ctx, viewer, payload) =>
        markThreadRead(ctx, viewer.id, parseOrRefuse(namedThread, payload).threadId),
    },
  },
  listeners: {
    "offer.made": noteOffer,
    "offer.moved": noteOffer,
    "request.closed": refreshThreadsOn,
    "request.bookingCancelled": refreshThreadsOn,
    "request.reopened": refreshThreadsOn,
    "user.blocked": refreshThreadsBetween,
    "user.unblocked": refreshThreadsBetween,
    "content.hidden": (tx, { subject, id }) => subject === "message" && hideMessage(tx, id),
  },
};
