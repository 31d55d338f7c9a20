import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement } from 'react';

import { useOldestCachedAt } from '../hooks/useDataAge';
import { useIsOnline } from '../hooks/useIsOnline';
import { useNow } from '../hooks/useNow';
import { Banner } from './Banner';

const MINUTE_MS = 60_000;

function DataAgeBanner(): ReactElement {
  const cachedAt = useOldestCachedAt();
  const now = useNow(MINUTE_MS);
  let message = 'Offline';
  if (cachedAt !== null) {
    const age = now - cachedAt < MINUTE_MS ? 'moments' : formatDistanceStrict(cachedAt, now);
    message = `Offline · updated ${age} ago`;
  }
  return <Banner isFullWidth tone="warning" icon="cloud-offline" message={message} />;
}

export function OfflineBanner(): ReactElement | null {
  return useIsOnline() ? null : <DataAgeBanner />;
}
