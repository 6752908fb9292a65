export const carriers = /* sql */ `
  create table carriers (
    user_id uuid primary key references users,
    tax_id text not null,
    company_name text not null,
    verification text not null,
    rejection_reason text,
    check_due_at timestamptz,
    verified_at timestamptz,
    registered_on date,
    county text,
    regions text[] not null default '{}',
    routes jsonb not null default '[]',
    match_keys text[] collate "C" not null default '{}',
    vehicle_types text[] not null default '{}'
  );
  create unique index carriers_verified_tax_id on carriers (tax_id) where verification = 'verified';
  create index on carriers (check_due_at) where check_due_at is not null;
  create index on carriers using gin (match_keys);
  create index on carriers (county);

  -- One row. The process that holds its lock is the one that may call the tax registry.
  create table tax_registry_turn (next_call_at timestamptz not null);
  insert into tax_registry_turn values (now());

  create function day_number(day date) returns integer
  language sql immutable parallel safe return day - date '2000-01-01';

  create table empty_vehicles (
    id uuid primary key default gen_random_uuid(),
    seq bigint generated always as identity,
    carrier_id uuid not null references users,
    vehicle_type text not null,
    origin jsonb not null,
    destination jsonb not null,
    origin_x float not null, origin_y float not null, origin_z float not null,
    destination_x float not null, destination_y float not null, destination_z float not null,
    reach box not null,
    most_detour_km double precision not null,
    date date not null,
    day_number integer generated always as (day_number(date)) stored,
    capacity text not null,
    note text not null,
    created_at timestamptz not null,
    expires_at timestamptz not null,
    deleted_at timestamptz
  );
  create index on empty_vehicles (carrier_id);
  create index on empty_vehicles (day_number, seq) where deleted_at is null;
  create index on empty_vehicles ((origin->>'county'), day_number, seq);
  create index on empty_vehicles ((origin->>'country'), day_number, seq);
  create index on empty_vehicles ((destination->>'county'), day_number, seq);
  create index on empty_vehicles ((destination->>'country'), day_number, seq);
  create index on empty_vehicles using gist (daterange(date, date, '[]'), reach);
`;
