import type { Kysely } from "kysely";

import type { AccountTables } from "./tables/accounts";
import type { CarrierTables } from "./tables/carriers";
import type { DealTables } from "./tables/deals";
import type { MediaTables } from "./tables/media";

export interface Tables extends AccountTables, CarrierTables, DealTables, MediaTables {}

export type Database = Kysely<Tables>;
