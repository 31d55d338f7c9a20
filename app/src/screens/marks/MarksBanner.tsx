import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/Banner';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSyncState } from '../../hooks/useSyncQueue';
import { countPendingMarks } from '../../store/syncQueueSelectors';
import { useSyncProblem } from './useSyncProblem';

const READ_ONLY_MESSAGES = {
  locked: 'Locked · an admin can reopen these marks',
  termClosed: 'The term is closed · an admin can reopen this course',
  notFaculty: "Only the course's faculty can change marks",
};

interface MarksBannerProps {
  courseId: string;
  readOnlyReason: keyof typeof READ_ONLY_MESSAGES | null;
}

/** Follows the queue only once it is stored, so that no mark is called saved too early. */
function useStoredMarkCount(courseId: string): number {
  const pendingCount = useSyncState((state) => countPendingMarks(state, courseId));
  const isStored = useSyncState((state) => state.storageStatus === 'stored');
  const [storedCount, setStoredCount] = useState(0);
  if (isStored && storedCount !== pendingCount) setStoredCount(pendingCount);
  return storedCount;
}

/** Always shown, so that the grid does not move under the thumb when the state changes. */
export function MarksBanner({ courseId, readOnlyReason }: MarksBannerProps): ReactElement {
  const isOnline = useIsOnline();
  const problem = useSyncProblem(courseId);
  const markCount = useStoredMarkCount(courseId);
  const marks = formatCount(markCount, 'mark');

  if (problem) return <Banner isFullWidth {...problem} />;
  if (readOnlyReason) {
    const message = READ_ONLY_MESSAGES[readOnlyReason];
    return (
      <>
        <OfflineBanner />
        <Banner isFullWidth tone="neutral" icon="lock-closed" message={message} />
      </>
    );
  }
  if (isOnline) {
    return markCount > 0 ? (
      <Banner isFullWidth tone="neutral" icon="sync" message={`Syncing ${marks}…`} />
    ) : (
      <Banner isFullWidth tone="neutral" icon="cloud-done" message="All marks synced" />
    );
  }
  if (markCount === 0) return <OfflineBanner />;
  const message = `Offline · ${marks} saved on this phone`;
  return <Banner isFullWidth tone="warning" icon="cloud-offline" message={message} />;
}
