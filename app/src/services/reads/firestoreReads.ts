import {
  collection,
  doc,
  type Firestore,
  type FirestoreError,
  getCountFromServer,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  type Query,
  query,
  where,
} from 'firebase/firestore';

import type { Unsubscribe } from '../deviceServices';
import type { CountDescriptor, DataOf, QueryDescriptor, ReadDescriptor } from './descriptors';

export interface ReadObserver {
  onData: (data: unknown) => void;
  /** Firestore answered from its memory cache, which is incomplete, so no data is passed on. */
  onDisconnect: () => void;
  onError: (error: Pick<FirestoreError, 'code'>) => void;
}

function buildQuery(
  firestore: Firestore,
  descriptor: QueryDescriptor<unknown> | CountDescriptor,
): Query {
  const filteredQuery = query(
    collection(firestore, descriptor.path),
    ...descriptor.where.map((filter) => where(...filter)),
  );
  if (descriptor.kind === 'count') return filteredQuery;
  return query(
    filteredQuery,
    ...descriptor.orderBy.map((ordering) => orderBy(...ordering)),
    limit(descriptor.limit),
  );
}

async function fetchData(firestore: Firestore, descriptor: ReadDescriptor): Promise<unknown> {
  if (descriptor.kind === 'document') {
    return (await getDocFromServer(doc(firestore, descriptor.path))).data() ?? null;
  }
  if (descriptor.kind === 'count') {
    return (await getCountFromServer(buildQuery(firestore, descriptor))).data().count;
  }
  const snapshot = await getDocsFromServer(buildQuery(firestore, descriptor));
  return snapshot.docs.map((document) => document.data());
}

/** Reads once from the server, without the cache. Rejects when offline or denied. */
export function fetchRead<Descriptor extends ReadDescriptor>(
  firestore: Firestore,
  descriptor: Descriptor,
): Promise<DataOf<Descriptor>> {
  return fetchData(firestore, descriptor) as Promise<DataOf<Descriptor>>;
}

/** Firestore cannot listen to a count, so a count reports once. */
export function listenToRead(
  firestore: Firestore,
  descriptor: ReadDescriptor,
  { onData, onDisconnect, onError }: ReadObserver,
): Unsubscribe {
  const options = { includeMetadataChanges: true };
  if (descriptor.kind === 'document') {
    return onSnapshot(
      doc(firestore, descriptor.path),
      options,
      (snapshot) =>
        snapshot.metadata.fromCache ? onDisconnect() : onData(snapshot.data() ?? null),
      onError,
    );
  }
  if (descriptor.kind === 'query') {
    // Unchanged documents keep their identity, so that memoized rows do not render again.
    const dataById = new Map<string, unknown>();
    return onSnapshot(
      buildQuery(firestore, descriptor),
      options,
      (snapshot) => {
        for (const change of snapshot.docChanges()) {
          if (change.type === 'removed') dataById.delete(change.doc.id);
          else dataById.set(change.doc.id, change.doc.data());
        }
        if (snapshot.metadata.fromCache) onDisconnect();
        else onData(snapshot.docs.map(({ id }) => dataById.get(id)));
      },
      onError,
    );
  }
  let isActive = true;
  fetchData(firestore, descriptor).then(
    (count) => isActive && onData(count),
    (error: FirestoreError) => isActive && onError(error),
  );
  return () => {
    isActive = false;
  };
}
