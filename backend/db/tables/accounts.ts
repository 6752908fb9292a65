import type { Language } from "@incotro/domain/languages";
import type { CountyCode } from "@incotro/domain/regions";
import type { Generated, GeneratedAlways, Selectable } from "kysely";

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string | null;
    display_name: string | null;
    phone: string | null;
    locale: Language;
    county: CountyCode | null;
    notify_offers: Generated<boolean>;
    notify_messages: Generated<boolean>;
    notify_loads: Generated<boolean>;
    created_at: Date;
    suspended_at: Date | null;
    deleted_at: Date | null;
  };
  sessions: {
    id: Generated<string>;
    token_hash: string;
    user_id: string;
    push_token: string | null;
    created_at: Date;
  };
  email_codes: {
    email_hash: string;
    code_hash: string;
    locale: Language;
    tries: number;
    expires_at: Date;
  };
  blocks: {
    seq: GeneratedAlways<number>;
    blocker_id: string;
    blocked_id: string;
    created_at: Date;
  };
  rate_limits: { key: string; points: number; expire: number | null };
}

export type UserRow = Selectable<AccountTables["users"]>;
