import { chunk, uniq } from 'es-toolkit';
import type { Query, Transaction } from 'firebase-admin/firestore';

import { MAX_IN_FILTER_SIZE } from './firestoreLimits';

/** Runs `query` for any number of values of `fieldName`. A null `transaction` takes no lock. */
export async function queryByValues<Data>(
  transaction: Transaction | null,
  query: Query<Data>,
  fieldName: keyof Data & string,
  values: string[],
): Promise<Data[]> {
  const snapshots = await Promise.all(
    chunk(uniq(values), MAX_IN_FILTER_SIZE).map((valueChunk) => {
      const chunkQuery = query.where(fieldName, 'in', valueChunk);
      return transaction ? transaction.get(chunkQuery) : chunkQuery.get();
    }),
  );
  return snapshots.flatMap(({ docs }) => docs.map((document) => document.data()));
}
