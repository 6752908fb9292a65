import type { Kysely } from "kysely";

import type { AccountTables } from "./tables/accounts";
import type { CarrierTables } from "./tables/carriers";
import type { ChatTables } from "./tables/chat";
import type { DealTables } from "./tables/deals";
import type { FeedTables } from "./tables/feeds";
import type { MediaTables } from "./tables/media";
import type { NoticeTables } from "./tables/notices";
import type { PasskeyTables } from "./tables/passkeys";
import type { SafetyTables } from "./tables/safety";

export interface Tables
  extends
    AccountTables,
    ChatTables,
    NoticeTables,
    PasskeyTables,
    SafetyTables,
    CarrierTables,
    DealTables,
    FeedTables,
    MediaTables {}

export type Database = Kysely<Tables>;
