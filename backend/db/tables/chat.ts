import type { Generated, Selectable } from "kysely";

import type { Json } from "./columns";

export interface ChatTables {
  threads: {
    id: string;
    request_id: string | null;
    empty_vehicle_id: string | null;
    vehicle_route: Json<{ from: string; to: string } | null>;
    customer_id: string;
    carrier_id: string;
    last_seq: Generated<number>;
    /** Renewed by each message and offer, to list threads latest first. */
    activity: Generated<number>;
    updated_at: Date;
  };
  messages: {
    id: string;
    thread_id: string;
    seq: number;
    sender_id: string;
    receiver_id: string;
    text: string;
    photo_id: string | null;
    sent_at: Date;
    read_at: Date | null;
    hidden_at: Date | null;
  };
}

export type ThreadRow = Selectable<ChatTables["threads"]>;
export type MessageRow = Selectable<ChatTables["messages"]>;
