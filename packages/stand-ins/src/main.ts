// Runs the stand-ins alone, for servers that are killed or run as several processes.
import { startStandIns } from './start.ts';

const { PORT, STATE_DIR, SAMPLE_RIDES, SAMPLE_DIR, SAMPLE_QUOTAS } = process.env;

const { url, filesUrl } = await startStandIns({
  port: Number(PORT ?? 0),
  stateDir: STATE_DIR,
  sampleRides: Number(SAMPLE_RIDES ?? 0),
  sampleDir: SAMPLE_DIR,
  quotas: SAMPLE_QUOTAS === 'real' ? 'real' : undefined,
});
console.log(`STAND_INS_URL=${url} STAND_INS_FILES_URL=${filesUrl}`);
