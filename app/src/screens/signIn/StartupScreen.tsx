import type { ReactElement } from 'react';

import { BrandMark } from '../../components/BrandMark';
import { PlainScreen } from '../../components/PlainScreen';
import { PendingState } from '../../components/ReadStates';
import { ScreenSkeleton } from '../../components/Skeleton';
import type { PendingStatus } from '../../hooks/readResult';
import { SignOutButton } from './SignOutButton';

/** Between the sign-in and Home, while the session's first reads are pending. */
export function StartupScreen({ status }: { status: PendingStatus | 'ready' }): ReactElement {
  const hasFailed = status === 'error' || status === 'offline' || status === 'noAccess';
  return (
    <PlainScreen>
      <BrandMark size={64} />
      {hasFailed ? <PendingState status={status} /> : <ScreenSkeleton />}
      {hasFailed && <SignOutButton />}
    </PlainScreen>
  );
}
