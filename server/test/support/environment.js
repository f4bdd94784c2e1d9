export const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/ourfold',
  PUBLIC_URL: 'http://localhost',
  SERVER_SECRET: 's'.repeat(32),
  GOOGLE_CLIENT_ID: 'id',
  GOOGLE_CLIENT_SECRET: 'secret',
};
