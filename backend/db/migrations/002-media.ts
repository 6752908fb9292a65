export const media = /* sql */ `
  create table media (
    id uuid primary key,
    owner_id uuid not null references users,
    created_at timestamptz not null
  );
  create index on media (owner_id);

  create table media_uses (
    holder text not null,
    media_id uuid not null references media on delete cascade,
    primary key (holder, media_id)
  );
  create index on media_uses (media_id);
`;
