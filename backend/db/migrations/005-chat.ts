export const chat = /* sql */ `
  create table threads (
    id text primary key,
    request_id uuid references requests on delete cascade
  );
`;
