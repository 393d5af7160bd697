import { createPrivateKey, type KeyObject } from 'node:crypto';
import type { ServiceInfo } from '@terrain/contract';
import { z } from 'zod';
import { type Config, readSettings } from '../platform/config.ts';

export const APPLE_HOST = 'https://appleid.apple.com';
export const CALLBACK_PATH = '/auth/apple/callback';

export interface AppleSettings {
  url: string;
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
  bundleId: string | undefined;
  redirectUri: string;
}

const required = z.string('Missing; Sign in with Apple needs it');

const settings = z.object({
  APPLE_CLIENT_ID: required,
  APPLE_TEAM_ID: required,
  APPLE_KEY_ID: required,
  APPLE_PRIVATE_KEY: required.transform((text, context) => {
    try {
      // An env file holds the key on one line.
      return createPrivateKey(text.replaceAll('\\n', '\n'));
    } catch {
      context.addIssue('Must be the text of the .p8 key file');
      return z.NEVER;
    }
  }),
  APPLE_BUNDLE_ID: z.string().optional(),
  /** Points local mode at a stand-in; a path is taken on this server. */
  APPLE_URL: z.string().optional(),
});

/** Null in local mode without credentials, where any token signs in. */
export function appleSettingsOf(config: Config): AppleSettings | null {
  if (config.mode === 'local' && !config.env.APPLE_CLIENT_ID) return null;
  const given = readSettings(config.env, settings);
  if (given.APPLE_URL && config.mode === 'production') {
    config.problems.push('APPLE_URL names a stand-in, which production does not allow.');
  }
  return {
    url: given.APPLE_URL ? new URL(given.APPLE_URL, config.publicUrl).href : APPLE_HOST,
    clientId: given.APPLE_CLIENT_ID,
    teamId: given.APPLE_TEAM_ID,
    keyId: given.APPLE_KEY_ID,
    privateKey: given.APPLE_PRIVATE_KEY,
    bundleId: given.APPLE_BUNDLE_ID,
    redirectUri: config.publicUrl + CALLBACK_PATH,
  };
}

export function describeAppleSignIn(config: Config): ServiceInfo['apple'] {
  const apple = appleSettingsOf(config);
  return (
    apple && {
      authorizeUrl: `${apple.url}/auth/authorize`,
      clientId: apple.clientId,
      redirectUri: apple.redirectUri,
    }
  );
}
