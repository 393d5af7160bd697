import { fileURLToPath } from 'node:url';
import manifest from '../../../package.json' with { type: 'json' };

export const VERSION = manifest.version;

// The bundled server lies as deep as this file, so the path holds for both.
export const WEB_APP_DIR = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
