export const notices = /* sql */ `
  create sequence notice_order;

  -- Everyone told of the same thing has a row, and those rows share their id and seq.
  create table notices (
    user_id uuid not null,
    seq bigint not null,
    id uuid not null,
    kind text not null,
    facts jsonb not null,
    actor_id uuid,
    actor_side text,
    request_id uuid,
    offer_id uuid,
    trip_id uuid,
    thread_id text references threads on delete cascade,
    created_at timestamptz not null,
    read_at timestamptz,
    mail_lane text,
    primary key (user_id, seq)
  );
  create unique index on notices (thread_id, user_id) where thread_id is not null;
  create index on notices (user_id) where read_at is null;
`;
