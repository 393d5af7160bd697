import type { Access } from '@terrain/contract';
import type { Feature } from '../feature.ts';
import { Refusal } from '../refusal.ts';
import type { Viewer } from '../viewer.ts';

export type Admit = (access: Access, authorization: string | undefined) => Promise<Viewer | null>;

export function admitBy(features: Feature[]): Admit {
  const identifyByScheme = new Map(
    features
      .flatMap((feature) => Object.entries(feature.identify ?? {}))
      .map(([scheme, identify]) => [scheme.toLowerCase(), identify]),
  );

  return async (access, authorization = '') => {
    if (access === 'public') return null;
    const [scheme, token] = authorization.split(/ +/);
    const identify = identifyByScheme.get(scheme.toLowerCase());
    if (!identify || !token) throw new Refusal('sign-in-required', 'Sign in first');

    const viewer = await identify(token);
    if (access === 'reader') return viewer;
    if (viewer.kind !== 'rider') throw new Refusal('forbidden', 'A share link cannot do this');
    if (access === 'subscriber' && !viewer.isPro) {
      throw new Refusal('subscription-required', 'This needs a subscription');
    }
    return viewer;
  };
}
