export const chat = /* sql */ `
  create sequence thread_activity;

  -- A thread about an empty vehicle outlives the post, so it keeps the towns itself.
  create table threads (
    id text primary key,
    request_id uuid references requests on delete cascade,
    empty_vehicle_id uuid,
    vehicle_route jsonb,
    customer_id uuid not null references users,
    carrier_id uuid not null references users,
    last_seq integer not null default 0,
    activity bigint not null default nextval('thread_activity'),
    updated_at timestamptz not null,
    check (num_nonnulls(request_id, empty_vehicle_id) = 1)
  );
  create index on threads (customer_id, activity);
  create index on threads (carrier_id, activity);
  create index on threads (request_id);

  create table messages (
    id uuid primary key,
    thread_id text not null references threads on delete cascade,
    seq integer not null,
    sender_id uuid not null,
    receiver_id uuid not null,
    text text not null,
    photo_id uuid references media on delete set null,
    sent_at timestamptz not null,
    read_at timestamptz,
    hidden_at timestamptz,
    unique (thread_id, seq)
  );
  create index on messages (receiver_id, thread_id) where read_at is null;
  create index on messages (photo_id) where photo_id is not null;
`;
