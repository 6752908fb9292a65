export const accounts = /* sql */ `
  -- A deleted account keeps a nameless row, for the trips and reviews that the other side keeps.
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text unique,
    display_name text,
    phone text,
    locale text not null,
    county text,
    notify_offers boolean not null default true,
    notify_messages boolean not null default true,
    notify_loads boolean not null default true,
    created_at timestamptz not null,
    suspended_at timestamptz,
    deleted_at timestamptz
  );

  create table sessions (
    id uuid primary key default gen_random_uuid(),
    token_hash text not null unique,
    user_id uuid not null references users,
    push_token text unique,
    created_at timestamptz not null
  );
  create index on sessions (user_id);
  create index on sessions (user_id) include (id) where push_token is not null;

  create table email_codes (
    email_hash text primary key,
    code_hash text not null,
    locale text not null,
    tries integer not null,
    expires_at timestamptz not null
  );

  create table blocks (
    seq bigint generated always as identity,
    blocker_id uuid not null references users,
    blocked_id uuid not null references users,
    created_at timestamptz not null,
    primary key (blocker_id, blocked_id)
  );
  create index on blocks (blocked_id, blocker_id);

  -- These two have the shapes that rate-limiter-flexible and the Socket.IO adapter expect.
  create table rate_limits (key varchar(255) primary key, points integer not null default 0, expire bigint);
  create unlogged table socket_io_attachments (id bigserial unique, created_at timestamptz default now(), payload bytea);
  alter table socket_io_attachments alter payload set storage external;
`;
