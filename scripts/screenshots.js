// Takes the README's phone screenshots from the sample rider.
import { ensureBuilt } from './lib/build.js';
import { ensureChromium } from './lib/chromium.js';
import { run } from './lib/run.js';

await ensureBuilt();
await ensureChromium();
run('node', ['--import', 'tsx', 'e2e/support/takeScreenshots.ts']);
