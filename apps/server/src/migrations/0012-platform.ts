export default `
-- The columns are those that rate-limiter-flexible reads and writes.
create table rate_limits (
  key text primary key,
  points integer not null default 0,
  expire bigint
);
`;
