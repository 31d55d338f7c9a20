import type { ResolvedRosterRow } from '@sopan/domain/people/rosterTypes';
import type { Membership } from '@sopan/domain/people/types';
import { chunk, compact, uniq, uniqBy } from 'es-toolkit';
import type { Query, QuerySnapshot } from 'firebase-admin/firestore';

import { getMemberships } from '../access/queryMemberships';
import { MAX_IN_FILTER_SIZE } from '../firestoreLimits';

const MAX_CONCURRENT_QUERY_COUNT = 20;

/** Reads only the members whom `rows` name, so that the cost does not grow with the college. */
export async function readRosterMatches(
  institutionId: string,
  rows: ResolvedRosterRow[],
  runQuery: (query: Query<Membership>) => Promise<QuerySnapshot<Membership>>,
): Promise<Membership[]> {
  const buildQueries = (fieldName: string, values: (string | null)[]): Query<Membership>[] =>
    chunk(uniq(compact(values)), MAX_IN_FILTER_SIZE).map((batch) =>
      getMemberships(institutionId).where(fieldName, 'in', batch),
    );
  const rollNumbers = rows.map(({ rollNumber }) => rollNumber);
  const emails = rows.flatMap(({ email, mentorEmail, parents }) => [
    email,
    mentorEmail,
    ...parents.map((parent) => parent.email),
  ]);
  const queries = [...buildQueries('rollNumber', rollNumbers), ...buildQueries('email', emails)];

  const memberships: Membership[] = [];
  for (const batch of chunk(queries, MAX_CONCURRENT_QUERY_COUNT)) {
    const snapshots = await Promise.all(batch.map(runQuery));
    memberships.push(...snapshots.flatMap(({ docs }) => docs.map((document) => document.data())));
  }
  return uniqBy(memberships, ({ id }) => id);
}
