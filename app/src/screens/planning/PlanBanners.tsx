import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Banner } from '../../components/Banner';

export function ClosedTermBanner(): ReactElement {
  return (
    <Banner
      tone="neutral"
      icon="lock-closed"
      message="This term is closed, so the course can't be changed. An admin can reopen it."
    />
  );
}

export function PendingEditsBanner({ editCount }: { editCount: number }): ReactElement | null {
  if (editCount === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="sync"
      message={`Waiting for ${formatCount(editCount, 'change')} on this phone to sync first.`}
    />
  );
}
