import { resolve, sep } from 'node:path';
import { ensureBuilt } from './lib/build.js';
import { ROOT } from './lib/run.js';

// npm runs this to pack and to install from a git URL, which need the build, but also after
// every install in a checkout, which does not.
const { npm_command: command, INIT_CWD: calledFrom = ROOT } = process.env;
const isInstallInCheckout =
  !['pack', 'publish', 'run', 'run-script'].includes(command) &&
  (resolve(calledFrom) + sep).startsWith(ROOT);

if (!isInstallInCheckout) await ensureBuilt();
