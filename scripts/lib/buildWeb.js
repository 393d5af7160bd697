import { readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, constants } from 'node:zlib';
import { buildWhenChanged, sourceFiles } from './freshness.js';
import { inRoot, runTool, say, TO_STDERR } from './run.js';

const OUTPUT = inRoot('apps/mobile/dist');

/** Compressed once here, the large files cost the server nothing to send. */
function precompress() {
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  for (const file of sourceFiles(OUTPUT).filter((name) => /\.(js|css|ttf)$/.test(name))) {
    writeFileSync(`${file}.br`, brotliCompressSync(readFileSync(file), { params }));
  }
}

export function ensureWebApp() {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const target = {
    name: 'web',
    folders: ['apps/mobile', 'packages/analytics', 'packages/contract', 'packages/sample-rider'],
    settings: JSON.stringify(settings.sort()),
    output: `${OUTPUT}/index.html`,
  };
  return buildWhenChanged(target, () => {
    say('Building the web app');
    runTool(['expo', 'export', '--platform', 'web', '--output-dir', 'dist'], {
      cwd: inRoot('apps/mobile'),
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' },
      stdio: TO_STDERR,
    });
    precompress();
  });
}
