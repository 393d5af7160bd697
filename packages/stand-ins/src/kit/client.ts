/** The one app that every stand-in knows. These open nothing but sample data. */
export const SAMPLE_CLIENT = {
  clientId: '100001',
  clientSecret: 'sample-client-secret',
  webhookSecret: 'sample-webhook-secret',
} as const;

export type Fields = Record<string, string | undefined>;

export const isSampleClient = (fields: Fields): boolean =>
  fields.client_id === SAMPLE_CLIENT.clientId &&
  fields.client_secret === SAMPLE_CLIENT.clientSecret;
