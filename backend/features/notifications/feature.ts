import type { Feature } from "../../feature";
import {
  forgetMessage,
  forgetNoticesOf,
  listNotices,
  markNoticesRead,
  sweepNotices,
  unreadCounts,
} from "./inbox";
import { mailNotices } from "./mail";
import { occasions } from "./occasions";
import { pushNotice, registerPushToken } from "./push";

export const notifications: Feature = {
  routes: {
    "GET /notifications": (ctx, { viewer, query }) => listNotices(ctx, viewer.id, query.cursor),
    "POST /notifications/read": (ctx, { viewer }) => markNoticesRead(ctx, viewer.id),
    "GET /me/unread": (ctx, { viewer }) => unreadCounts(ctx, viewer.id),
    "PUT /me/push-token": (ctx, { viewer, body }) => registerPushToken(ctx, viewer, body.token),
  },
  jobs: [pushNotice, mailNotices, sweepNotices],
  listeners: {
    ...occasions,
    "thread.read": (tx, { readerId, threadId }) => markNoticesRead(tx, readerId, threadId),
    "content.hidden": (tx, { subject, id }) => subject === "message" && forgetMessage(tx, id),
    "account.deleting": (tx, { userId }) => forgetNoticesOf(tx, userId),
  },
};
