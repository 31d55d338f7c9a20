import { useCallback, useMemo, useRef, useState, useSyncExternalStore } from 'react';
import { shallowEqual } from 'react-redux';

import type {
  CountDescriptor,
  DataOf,
  DocumentDescriptor,
  QueryDescriptor,
  ReadDescriptor,
} from '../services/reads/descriptors';
import type { ReadState } from '../services/reads/ReadStore';
import { combineResultList, mapResult, type ReadResult } from './readResult';
import { useReportCachedAt } from './useDataAge';
import { useIsOnline } from './useIsOnline';
import { useReadStore } from './useReadStore';

export type PagedResult<Data> = ReadResult<Data[]> & {
  hasMore: boolean;
  loadMore: () => void;
};

const SKIPPED_RESULT = { status: 'skipped' } as const;
const MISSING_RESULT = { status: 'missing' } as const;

/** Keeps one array for as long as the descriptors are equal, so that callers need no memo. */
function useStableDescriptors(descriptors: ReadDescriptor[]): ReadDescriptor[] {
  const json = JSON.stringify(descriptors);
  return useMemo(() => JSON.parse(json), [json]);
}

function toResult({ status, data, cachedAt }: ReadState, isOnline: boolean): ReadResult<unknown> {
  if (status === 'ready') return { status, data, cachedAt };
  return { status: status === 'noAccess' || isOnline ? status : 'offline' };
}

/** Any number of live reads as one result, in order. A missing document is null. */
export function useReads<Descriptor extends ReadDescriptor>(
  descriptors: Descriptor[] | null,
): ReadResult<DataOf<Descriptor>[]> {
  const store = useReadStore();
  const isOnline = useIsOnline();
  const stableDescriptors = useStableDescriptors(descriptors ?? []);
  const lastStates = useRef<ReadState[]>([]);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const subscriptions = stableDescriptors.map((item) => store.subscribe(item, onChange));
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [store, stableDescriptors],
  );
  const getStates = useCallback(() => {
    const currentStates = stableDescriptors.map((descriptor) => store.getState(descriptor));
    if (!shallowEqual(currentStates, lastStates.current)) lastStates.current = currentStates;
    return lastStates.current;
  }, [store, stableDescriptors]);
  const states = useSyncExternalStore(subscribe, getStates);

  const result = useMemo(
    () => combineResultList(states.map((state) => toResult(state, isOnline))),
    [states, isOnline],
  );
  useReportCachedAt(isOnline ? null : (result.cachedAt ?? null));
  return descriptors ? (result as ReadResult<DataOf<Descriptor>[]>) : SKIPPED_RESULT;
}

function useRead<Data>(descriptor: ReadDescriptor | null): ReadResult<Data> {
  const result = useReads(descriptor && [descriptor]);
  return useMemo(() => mapResult(result, ([data]) => data as Data), [result]);
}

/** For a document that may not exist yet, such as a report; its data is then null. */
export function useOptionalDocument<Data>(
  descriptor: DocumentDescriptor<Data> | null,
): ReadResult<Data | null> {
  return useRead(descriptor);
}

/** A document that does not exist gives the status `missing`. */
export function useDocument<Data>(descriptor: DocumentDescriptor<Data> | null): ReadResult<Data> {
  const result = useRead<Data>(descriptor);
  return result.data === null ? MISSING_RESULT : result;
}

export function useQuery<Data>(descriptor: QueryDescriptor<Data> | null): ReadResult<Data[]> {
  return useRead(descriptor);
}

/** Counted again after each command, and on navigation, reconnect and pull to refresh. */
export function useCount(descriptor: CountDescriptor | null): ReadResult<number> {
  return useRead(descriptor);
}

/** Each page raises the limit of one live query by `descriptor.limit`, so rows never overlap. */
export function usePagedQuery<Data>(descriptor: QueryDescriptor<Data> | null): PagedResult<Data> {
  const key = JSON.stringify(descriptor);
  const [paging, setPaging] = useState({ key, pageCount: 1 });
  if (paging.key !== key) setPaging({ key, pageCount: 1 });
  const pageCount = paging.key === key ? paging.pageCount : 1;
  const getPages = (count: number): QueryDescriptor<Data> | null =>
    descriptor && { ...descriptor, limit: descriptor.limit * count };

  const shown = useQuery(getPages(pageCount));
  const [requestedKey, setRequestedKey] = useState<string | null>(null);
  const nextKey = JSON.stringify(getPages(pageCount + 1));
  const next = useQuery(requestedKey === nextKey ? getPages(pageCount + 1) : null);
  if (next.status === 'ready' && paging.key === key) setPaging({ key, pageCount: pageCount + 1 });

  const isFull = shown.data?.length === getPages(pageCount)?.limit;
  const hasMore = shown.status === 'ready' && isFull && next.status !== 'offline';
  return { ...shown, hasMore, loadMore: () => hasMore && setRequestedKey(nextKey) };
}
