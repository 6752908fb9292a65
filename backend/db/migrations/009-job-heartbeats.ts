export const jobHeartbeats = `
create unlogged table job_heartbeats (
  job_id bigint primary key,
  seen_at timestamptz not null
);
`;
