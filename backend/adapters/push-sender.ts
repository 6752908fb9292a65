import type { Notice } from "@incotro/domain/notifications";

/** Where a push vendor plugs in. A send that rejects is tried again from the job queue. */
export interface PushSender {
  send: (token: string, notice: Notice) => Promise<void>;
}
