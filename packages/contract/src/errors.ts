import { z } from 'zod';

/** Every refusal the API can give, with its HTTP status. The app translates the code. */
export const ERROR_STATUS = {
  'invalid-request': 400,
  'link-ticket-invalid': 400,
  'sign-in-required': 401,
  'sign-in-refused': 401,
  'subscription-required': 402,
  forbidden: 403,
  'link-inactive': 403,
  'pairing-required': 403,
  'not-found': 404,
  conflict: 409,
  'athlete-already-linked': 409,
  'keep-not-allowed': 409,
  'too-large': 413,
  'segment-invalid': 422,
  'rate-limited': 429,
  internal: 500,
  'provider-unavailable': 503,
  unavailable: 503,
  'storage-full': 507,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const errorReply = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
    message: z.string(),
  }),
});
export type ErrorReply = z.infer<typeof errorReply>;
