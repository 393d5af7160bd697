import { crashReportOf } from '@terrain/contract';
import { version } from '../../package.json';
import type * as Sentry from './sentry';

let sentry: Promise<typeof Sentry | null> | undefined;

/** Sentry is loaded only once a server has named a DSN. If it cannot load, the app carries on. */
export function startCrashReports(dsn: string): void {
  sentry ??= import('./sentry').then(
    (loaded) => {
      loaded.init({
        dsn,
        release: version,
        // The native layer sends its own reports, which would not pass the filter below.
        enableNative: false,
        enableAutoSessionTracking: false,
        enableAutoPerformanceTracing: false,
        sendClientReports: false,
        maxBreadcrumbs: 0,
        beforeSend: crashReportOf,
      });
      return loaded;
    },
    () => null,
  );
}

export function reportCrash(error: Error): void {
  void sentry?.then((loaded) => loaded?.captureException(error));
}
