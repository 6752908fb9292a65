export const feeds = /* sql */ `
  -- Each open request under each of its keys, so that a feed reads only the top of a few lists.
  create table feed_entries (
    key text collate "C" not null,
    seq bigint not null,
    request_id uuid not null references requests on delete cascade,
    customer_id uuid not null,
    type text not null,
    county text,
    expires_at timestamptz not null,
    primary key (key, seq) include (request_id, customer_id, type, county, expires_at)
  ) with (autovacuum_vacuum_scale_factor = 0.005, autovacuum_vacuum_insert_scale_factor = 0.005);
  create index on feed_entries (request_id);

  -- One row a request, since a row a carrier would double the cost of telling thousands.
  create table request_alerts (
    request_id uuid primary key references requests on delete cascade,
    carrier_ids uuid[] not null,
    told integer generated always as (cardinality(carrier_ids)) stored
  );
  alter table request_alerts alter carrier_ids set storage external;

  -- Each open request that has a drop-off. Its ends are unit vectors, which make distances cheap.
  create table load_ways (
    request_id uuid primary key references requests on delete cascade,
    seq bigint not null,
    customer_id uuid not null,
    expires_at timestamptz not null,
    pickup_x float not null, pickup_y float not null, pickup_z float not null,
    dropoff_x float not null, dropoff_y float not null, dropoff_z float not null,
    span box not null,
    days daterange not null
  ) with (autovacuum_vacuum_scale_factor = 0.02);
  create index on load_ways using gist (days, span);

  create table invitations (
    request_id uuid not null references requests on delete cascade,
    carrier_id uuid not null references users,
    primary key (request_id, carrier_id)
  );
`;
