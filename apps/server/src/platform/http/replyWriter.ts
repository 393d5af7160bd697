import { z } from 'zod';

/**
 * Checks a reply against its schema, which also drops any field that the contract does not name.
 * The schema is compiled at its first use, so that a start pays for none.
 */
export function replyWriterFor({ schema }: { schema: unknown }): (reply: unknown) => string {
  let compiled: z.ZodType | undefined;
  return (reply) => JSON.stringify((compiled ??= z.compile(schema as z.ZodType)).parse(reply));
}
