import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { ApiContext, type Api } from '../api/api';
import UnitsScope from './UnitsScope';

type Props = { api: Api; queryClient: QueryClient; children: ReactNode };

/** One viewer's data and units. Nothing in it outlives their session. */
const ViewerScope = ({ api, queryClient, children }: Props): ReactElement => (
  <ApiContext value={api}>
    <QueryClientProvider client={queryClient}>
      <UnitsScope>
        <Portal.Host>{children}</Portal.Host>
      </UnitsScope>
    </QueryClientProvider>
  </ApiContext>
);

export default ViewerScope;
