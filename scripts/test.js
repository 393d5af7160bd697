import { ensureBuilt } from './lib/build.js';
import { ensureServer } from './lib/buildServer.js';
import { ensureChromium } from './lib/chromium.js';
import { ensureInstalled } from './lib/install.js';
import { inRoot, runTool } from './lib/run.js';

async function vitest(mode, args) {
  await ensureServer();
  runTool(['vitest', 'run', '--mode', mode, ...args]);
}

const SUITES = {
  server: (args) => vitest('test', args),
  async app(args) {
    runTool(['jest', ...args], { cwd: inRoot('apps/mobile') });
  },
  async browser(args) {
    await ensureBuilt();
    await ensureChromium();
    runTool(['playwright', 'test', ...args]);
  },
  async package(args) {
    await ensureChromium();
    runTool(['playwright', 'test', ...args], { env: { TEST_PACKAGE: '1' } });
  },
  postgres: (args) => vitest('postgres', args),
  soak: (args) => vitest('soak', args),
};

const [suite, ...args] = process.argv.slice(2);
if (suite && !(suite in SUITES)) {
  console.error(`Name one suite, or none for the first three: ${Object.keys(SUITES).join(', ')}`);
  process.exit(2);
}
ensureInstalled();
for (const name of suite ? [suite] : ['server', 'app', 'browser']) await SUITES[name](args);
