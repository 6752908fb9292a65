import type { Change } from "@incotro/domain/socket-events";
import type { Logger } from "pino";

import type { Mailer } from "./adapters/mailer";
import type { PushSender } from "./adapters/push-sender";
import type { Storage } from "./adapters/storage";
import type { TaxRegistry } from "./adapters/tax-registry";
import type { Database } from "./db/database";
import type { Events } from "./events";
import type { Settings } from "./settings";
import type { Live } from "./sockets/live";

/** The outside world, as an entry point hands it in. */
export interface Adapters {
  mailer: Mailer;
  taxRegistry: TaxRegistry;
  storage: Storage;
  push?: PushSender;
}

/** What code needs that runs the same inside a transaction and outside one. */
export interface Scope {
  settings: Settings;
  db: Database;
  log: Logger;
  now: () => Date;
}

export interface Context extends Scope, Adapters {
  live: Live;
  /** `work` runs again after a deadlock, so it reaches the outside only through `afterCommit`. */
  transaction: <Result>(work: (tx: Transaction) => Promise<Result>) => Promise<Result>;
}

export interface Transaction extends Scope {
  /** Runs other features' listeners now, so that they commit or fail with this work. */
  announce: <Name extends keyof Events>(name: Name, event: Events[Name]) => Promise<void>;
  afterCommit: (effect: (live: Live) => void) => void;
  /** Tells these users' apps what to refresh, once it is committed. */
  tell: (userIds: string[], change: Change) => void;
}

/** Who is calling. */
export interface Viewer {
  id: string;
  sessionId: string;
}
