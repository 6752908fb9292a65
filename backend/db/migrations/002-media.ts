export const media = /* sql */ `
  create table media (
    id uuid primary key,
    owner_id uuid not null references users,
    created_at timestamptz not null,
    -- When to see whether anything shows the photo. Null once something is known to.
    sweep_at timestamptz
  );
  create index on media (owner_id);
  create index on media (sweep_at) where sweep_at is not null;

  create table media_uses (
    holder text not null,
    media_id uuid not null references media on delete cascade,
    primary key (holder, media_id)
  );
  create index on media_uses (media_id);
`;
