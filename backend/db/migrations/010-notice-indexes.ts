export const noticeIndexes = /* sql */ `
  -- A carrier may leave thousands of loads unread. These find the few notices that a move answers
  -- or a mail lists, and cost the telling of an ordinary load nothing.
  create index on notices (user_id, request_id)
    where read_at is null and actor_id is not null and thread_id is null;
  create index on notices (user_id, mail_lane) where read_at is null and mail_lane is not null;
`;
