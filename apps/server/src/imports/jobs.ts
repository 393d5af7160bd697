import type { Job } from '../platform/jobTypes.ts';

export interface ImportTask {
  userId: string;
  importId: string;
}

/** Several run at once, so that one rider's archive never keeps another's file waiting. */
export const READ_UPLOAD: Job<ImportTask> = {
  name: 'read-upload',
  concurrency: 4,
  riderConcurrency: 2,
  retryLimit: 1000,
};

export const SWEEP_UPLOADS: Job<object> = { name: 'sweep-uploads', cron: '17 * * * *' };
