import type { FileImport, ProviderStatus } from '@terrain/contract';
import { t } from '../i18n';
import { reportOf } from './files/report';
import { resumeText, standingOf, type Standing } from './standing';

export type News = Pick<Standing, 'tone' | 'line' | 'share'> & { title: string };

function syncingNews(syncing: ProviderStatus[]): News {
  const steps = syncing.flatMap(({ progress }) => progress ?? []);
  // Providers hold the same rides, so their counts cannot be added: the slowest one speaks.
  const [slowest] = [...syncing].sort(
    (a, b) => (standingOf(a).share ?? 0) - (standingOf(b).share ?? 0),
  );
  const { tone, line, share } = standingOf(slowest);
  const resumesAt = steps.every((step) => step.resumesAt) && slowest.progress?.resumesAt;
  return {
    tone: resumesAt ? tone : 'busy',
    title:
      syncing.length > 1
        ? t('providers.banner.importing-many', { count: syncing.length })
        : t('providers.banner.importing', { label: slowest.label }),
    line: resumesAt ? `${line}\n${resumeText(slowest.label, resumesAt)}` : line,
    share,
  };
}

/** The one thing about imports that Home should say, if there is any. */
export function newsOf(providers: ProviderStatus[], imports: FileImport[]): News | null {
  const broken = providers.find(({ state }) => state === 'error' || state === 'revoked');
  const syncing = providers.filter(({ state }) => state === 'syncing');
  const reading = imports.filter(({ done }) => !done);
  if (reading.length > 0) return reportOf(t('providers.banner.files'), reading);
  if (broken) {
    const title = t('providers.banner.attention', { label: broken.label });
    return { tone: 'bad', title, line: standingOf(broken).notes.join(' '), share: null };
  }
  return syncing.length > 0 ? syncingNews(syncing) : null;
}
