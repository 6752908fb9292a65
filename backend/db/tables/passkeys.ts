import type { Generated, Selectable } from "kysely";

export interface PasskeyTables {
  passkeys: {
    id: Generated<string>;
    user_id: string;
    credential_id: string;
    public_key: Buffer;
    counter: number;
    name: string;
    created_at: Date;
    last_used_at: Date | null;
  };
  spent_challenges: { challenge: string; expires_at: Date };
}

export type PasskeyRow = Selectable<PasskeyTables["passkeys"]>;
