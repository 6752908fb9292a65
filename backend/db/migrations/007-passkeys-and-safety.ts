export const passkeysAndSafety = /* sql */ `
  create table passkeys (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users,
    credential_id text not null unique,
    public_key bytea not null,
    counter bigint not null,
    name text not null,
    created_at timestamptz not null,
    last_used_at timestamptz
  );
  create index on passkeys (user_id);

  create table spent_challenges (challenge text primary key, expires_at timestamptz not null);

  create table reports (
    number bigint generated always as identity primary key,
    reporter_id uuid not null references users,
    subject text not null,
    subject_id uuid not null,
    author_id uuid not null references users,
    content text not null,
    reason text not null,
    comment text not null,
    created_at timestamptz not null,
    settled_at timestamptz
  );
  create unique index on reports (subject_id, subject, reporter_id) where settled_at is null;
  create index on reports (reporter_id);
  create index on reports (author_id);

  create table operator_actions (
    number bigint generated always as identity primary key,
    operator text not null,
    action text not null,
    target text not null,
    reason text not null,
    taken_at timestamptz not null
  );
`;
