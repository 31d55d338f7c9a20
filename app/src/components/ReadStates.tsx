import type { ReactElement, ReactNode } from 'react';

import type { PendingStatus, ReadResult } from '../hooks/readResult';
import { useReadStore } from '../hooks/useReadStore';
import { EmptyState } from './EmptyState';
import { ScreenSkeleton, Skeleton } from './Skeleton';

const COMPACT_SKELETON_HEIGHT = 116;

interface StateProps {
  isCompact?: boolean;
}

export function ErrorState({
  onRetry,
  isCompact,
}: StateProps & { onRetry: () => void }): ReactElement {
  return (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title="This didn't load"
      message="Check your connection, then try again."
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}

export function OfflineState({ isCompact }: StateProps): ReactElement {
  return (
    <EmptyState
      icon="cloud-offline"
      tone="warning"
      title="Not saved on this phone"
      message="It will load as soon as you are back online."
      isCompact={isCompact}
    />
  );
}

export function NoAccessState({
  message = 'If you think you should, ask your institution admin.',
  isCompact,
}: StateProps & { message?: string }): ReactElement {
  return (
    <EmptyState
      icon="lock-closed"
      tone="neutral"
      title="You don't have access to this"
      message={message}
      isCompact={isCompact}
    />
  );
}

export interface PendingStateProps extends StateProps {
  skeleton?: ReactNode;
  /** Replaces the "no longer here" state of a document that does not exist. */
  missing?: ReactNode;
}

export function PendingState({
  status,
  skeleton,
  missing,
  isCompact,
}: PendingStateProps & { status: PendingStatus }): ReactNode {
  const readStore = useReadStore();
  switch (status) {
    case 'loading':
    case 'skipped':
      if (skeleton !== undefined) return skeleton;
      return isCompact ? <Skeleton height={COMPACT_SKELETON_HEIGHT} /> : <ScreenSkeleton />;
    case 'error':
      return <ErrorState onRetry={() => readStore.refresh()} isCompact={isCompact} />;
    case 'offline':
      return <OfflineState isCompact={isCompact} />;
    case 'noAccess':
      return <NoAccessState isCompact={isCompact} />;
    case 'missing':
      if (missing !== undefined) return missing;
      return (
        <EmptyState
          icon="file-tray"
          tone="neutral"
          title="This is no longer here"
          message="It may have been deleted."
          isCompact={isCompact}
        />
      );
  }
}

interface LoadedProps<Data> extends PendingStateProps {
  result: ReadResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the data, or the state that explains why there is none. */
export function Loaded<Data>({ result, children, ...stateProps }: LoadedProps<Data>): ReactNode {
  if (result.status === 'ready') return children(result.data);
  return <PendingState status={result.status} {...stateProps} />;
}
