export const carriers = /* sql */ `
  create table carriers (
    user_id uuid primary key references users,
    tax_id text not null,
    company_name text not null,
    verification text not null,
    rejection_reason text,
    verified_at timestamptz,
    registered_on date,
    county text,
    regions text[] not null default '{}',
    routes jsonb not null default '[]',
    vehicle_types text[] not null default '{}'
  );
  create unique index carriers_verified_tax_id on carriers (tax_id) where verification = 'verified';
`;
