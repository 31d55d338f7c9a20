import type { Term } from '@sopan/domain/institution/types';
import { noop, uniq } from 'es-toolkit';
import { type ReactElement, useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { useFacultyCourses } from '../../hooks/useCourseData';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import { useReadStore } from '../../hooks/useReadStore';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useSyncQueue } from '../../hooks/useSyncQueue';
import { describeCourseLeave } from '../../services/leave';
import { prefetchCourse } from '../../services/prefetchCourse';
import { describeCourseRecords } from '../../services/studentRecords';
import { listPendingRecords } from '../../store/syncQueueSelectors';

/** Lets Home load first. */
const START_DELAY_MS = 3_000;
const MAX_CACHE_AGE_MS = 3 * 3_600_000;
const CHECK_INTERVAL_MS = 10 * 60_000;

function TermPrefetch({ termId }: { termId: string }): null {
  const { institutionId, isModuleEnabled } = useSession();
  const hasLeave = isModuleEnabled('leave');
  const store = useReadStore();
  const { firestore } = useServices().firebase;
  const { data: courses, cachedAt } = useFacultyCourses(termId);
  const isLive = useIsOnline() && cachedAt === null;
  const checkedAt = useNow(CHECK_INTERVAL_MS);
  useEffect(() => {
    if (!isLive) return;
    for (const { id: courseId } of courses ?? []) {
      void prefetchCourse(store, { firestore, institutionId, courseId }, MAX_CACHE_AGE_MS);
      if (hasLeave)
        void store.prefetch(describeCourseLeave(institutionId, courseId), MAX_CACHE_AGE_MS);
    }
  }, [store, firestore, institutionId, courses, hasLeave, isLive, checkedAt]);
  return null;
}

/** An edit leaves the queue when it syncs, so its course's cached records must follow at once. */
function useEditedCourseListeners(): void {
  const { institutionId, membershipId } = useSession();
  const { store } = useSyncQueue();
  const readStore = useReadStore();
  const [courseIds, setCourseIds] = useState<string[]>([]);
  useEffect(() => {
    const addEditedCourses = (): void => {
      const editedIds = listPendingRecords(store.getState())
        .filter((record) => record.membershipId === membershipId)
        .map(({ courseId }) => courseId);
      setCourseIds((currentIds) => {
        const allIds = uniq([...currentIds, ...editedIds]);
        return shallowEqual(allIds, currentIds) ? currentIds : allIds;
      });
    };
    addEditedCourses();
    return store.subscribe(addEditedCourses);
  }, [store, membershipId]);
  useEffect(() => {
    const subscriptions = courseIds.map((courseId) =>
      readStore.subscribe(describeCourseRecords(institutionId, courseId), noop),
    );
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [readStore, institutionId, courseIds]);
}

/** Keeps a faculty member's current courses on the phone without their being opened. */
export function CoursePrefetch(): ReactElement[] {
  const { terms, currentTerm, today } = useSession();
  const [hasStarted, setHasStarted] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setHasStarted(true), START_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  useEditedCourseListeners();

  const isCurrent = ({ id, startDate, endDate }: Term): boolean =>
    id === currentTerm?.id || (startDate <= today && today <= endDate);
  return (hasStarted ? terms.filter(isCurrent) : []).map(({ id }) => (
    <TermPrefetch key={id} termId={id} />
  ));
}
