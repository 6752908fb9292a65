import type { Notice } from "@incotro/domain/notifications";

/** Where a push vendor plugs in. Each `on…` returns how to stop listening. */
export interface PushService {
  /** Asks for permission if need be. Gives this device's token, or null when it is refused. */
  register: () => Promise<string | null>;
  /** A notification arrived while the app was open. */
  onReceive: (handler: (notice: Notice) => void) => () => void;
  /** A notification was tapped. */
  onOpen: (handler: (notice: Notice) => void) => () => void;
}
