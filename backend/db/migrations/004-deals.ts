export const deals = /* sql */ `
  create table requests (
    id uuid primary key,
    seq bigint generated always as identity,
    customer_id uuid not null references users,
    type text not null,
    details jsonb not null,
    pickup jsonb not null,
    dropoff jsonb,
    time_zone text not null,
    date_from date not null,
    date_to date not null,
    photo_ids uuid[] not null,
    description text not null,
    distance_km double precision,
    status text not null,
    active integer generated always as ((status in ('open', 'accepted', 'in_progress'))::integer) stored,
    accepted_offer_id uuid,
    booked_carrier_id uuid references users,
    created_at timestamptz not null,
    expires_at timestamptz not null,
    hidden_at timestamptz
  );
  create index on requests (customer_id, active, seq);
  create index on requests (expires_at) where status = 'open';

  create table offers (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    request_id uuid not null references requests on delete cascade,
    carrier_id uuid not null references users,
    price_minor integer not null check (price_minor > 0),
    currency text not null,
    pickup_date date not null,
    delivery_date date not null,
    eta_minutes integer,
    status text not null,
    live integer generated always as ((status in ('pending', 'countered'))::integer) stored,
    stage text not null,
    rounds integer not null default 0,
    version integer not null default 1,
    history jsonb not null,
    updated_at timestamptz not null
  );
  create unique index offers_one_live on offers (request_id, carrier_id) where live = 1;
  create index on offers (request_id, carrier_id, seq);
  create index on offers (carrier_id, live, seq);

  create table trips (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    request_id uuid not null references requests,
    offer_id uuid not null unique references offers,
    customer_id uuid not null references users,
    carrier_id uuid not null references users,
    status text not null,
    active integer generated always as ((status not in ('delivered', 'cancelled'))::integer) stored,
    events jsonb not null,
    booking jsonb not null,
    no_show_from timestamptz not null,
    cancellation jsonb,
    created_at timestamptz not null
  );
  create unique index trips_one_standing on trips (request_id) where status <> 'cancelled';
  create index on trips (request_id);
  create index on trips (customer_id, active, seq);
  create index on trips (carrier_id, active, seq);

  create table reviews (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    trip_id uuid not null references trips,
    author_id uuid not null references users,
    target_id uuid not null references users,
    target_side text not null,
    overall smallint not null,
    punctuality smallint not null,
    care smallint not null,
    communication smallint not null,
    comment text not null,
    created_at timestamptz not null,
    hidden_at timestamptz,
    unique (trip_id, author_id)
  );
  create index on reviews (target_id, seq);
  create index on reviews (author_id);

  -- Each aspect holds the sum of its stars.
  create table ratings (
    user_id uuid not null references users,
    side text not null,
    count integer not null,
    overall integer not null,
    punctuality integer not null,
    care integer not null,
    communication integer not null,
    primary key (user_id, side)
  );
`;
