import type { ResolvedRosterRow } from '@sopan/domain/people/rosterTypes';
import type { Membership } from '@sopan/domain/people/types';
import { chunk, compact, uniqBy } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { getMemberships } from '../access/queryMemberships';
import { queryByValues } from '../queryByValues';

/** Bounds the number of concurrent queries. */
const ROWS_PER_BATCH = 300;

/** Reads only the members whom `rows` name, so that the cost does not grow with the college. */
export async function readRosterMatches(
  transaction: Transaction | null,
  institutionId: string,
  rows: ResolvedRosterRow[],
): Promise<Membership[]> {
  const members = getMemberships(institutionId);
  const matches: Membership[] = [];
  for (const batch of chunk(rows, ROWS_PER_BATCH)) {
    const rollNumbers = batch.map(({ rollNumber }) => rollNumber);
    const emails = batch.flatMap(({ email, mentorEmail, parents }) => [
      email,
      mentorEmail,
      ...parents.map((parent) => parent.email),
    ]);
    const results = await Promise.all([
      queryByValues(transaction, members, 'rollNumber', compact(rollNumbers)),
      queryByValues(transaction, members, 'email', compact(emails)),
    ]);
    matches.push(...results.flat());
  }
  return uniqBy(matches, ({ id }) => id);
}
