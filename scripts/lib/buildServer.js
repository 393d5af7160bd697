import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildWhenChanged, sourceFiles } from './freshness.js';
import { inRoot, ROOT, say } from './run.js';

const SOURCE = inRoot('apps/server/src');
const OUTPUT = inRoot('apps/server/dist');
export const SERVER_BUNDLE = join(OUTPUT, 'main.js');

// Bundled CommonJS libraries still call `require` for Node's own modules.
const BANNER = `import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`;

/** The licence of each bundled library. One that would bind the product's own code is refused. */
function noticesFor(inputs) {
  const folders = inputs.map((input) => /^.*node_modules\/(@[^/]+\/)?[^/]+/.exec(input)?.[0]);
  return [...new Set(folders.filter(Boolean))].sort().map((folder) => {
    const { name, version, license } = JSON.parse(readFileSync(inRoot(folder, 'package.json')));
    if (/^A?GPL/.test(license)) throw new Error(`${name} is ${license}: it must not be bundled`);
    const texts = readdirSync(inRoot(folder), { withFileTypes: true })
      .filter((entry) => entry.isFile() && /^(licen[cs]e|notice)/i.test(entry.name))
      .map((entry) => readFileSync(inRoot(folder, entry.name), 'utf8'));
    return [`${name} ${version} (${license})`, ...texts].join('\n\n');
  });
}

async function bundle() {
  say('Building the server');
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(inRoot('package.json')));
  const threads = sourceFiles(SOURCE).filter((file) => file.endsWith('.worker.ts'));
  rmSync(OUTPUT, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: [join(SOURCE, 'main.ts'), ...threads],
    entryNames: '[name]',
    outdir: OUTPUT,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    // The package's own dependencies load files beside them, so they cannot be bundled.
    external: Object.keys(dependencies),
    banner: { js: BANNER },
    metafile: true,
    logLevel: 'error',
  });
  const notices = noticesFor(Object.keys(metafile.inputs));
  writeFileSync(join(OUTPUT, 'NOTICES.txt'), notices.join(`\n\n${'-'.repeat(80)}\n\n`));
}

export function ensureServer() {
  const folders = ['apps/server', 'packages'];
  return buildWhenChanged({ name: 'server', folders, output: SERVER_BUNDLE }, bundle);
}
