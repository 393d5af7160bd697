import { useEffect } from 'react';
import { useApiQuery } from '../api/queries';
import { startCrashReports } from './crashReports';

/** Starts crash reports when the server has a DSN for them. */
const CrashReporter = (): null => {
  const dsn = useApiQuery('getServiceInfo', {}).data?.sentryDsn;
  useEffect(() => {
    if (dsn) startCrashReports(dsn);
  }, [dsn]);
  return null;
};

export default CrashReporter;
