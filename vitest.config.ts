import { defineConfig } from 'vitest/config';

const isSoak = process.env.npm_lifecycle_event === 'test:soak';

export default defineConfig({
  test: {
    include: [`{apps/server,packages/*}/src/**/*.${isSoak ? 'soak.' : ''}test.ts`],
    exclude: [
      ...(isSoak ? [] : ['**/*.soak.test.ts']),
      ...(process.env.REAL_RIDES_DIR ? [] : ['**/*.real.test.ts']),
    ],
    fileParallelism: !isSoak,
    testTimeout: isSoak ? 1_800_000 : 60_000,
    hookTimeout: isSoak ? 1_800_000 : 120_000,
  },
});
