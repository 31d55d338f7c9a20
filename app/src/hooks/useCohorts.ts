import { type Cohort, listPopulatedCohorts } from '@sopan/domain/people/cohorts';
import { useMemo } from 'react';

import { describeCohorts } from '../services/memberships';
import { mapResult, type ReadResult } from './readResult';
import { useQuery } from './useRead';
import { useSession } from './useSession';

/** For admins: the sections that have students, of one programme or of all. Null skips the read. */
export function useCohorts(programmeId?: string | null): ReadResult<Cohort[]> {
  const { institutionId } = useSession();
  const result = useQuery(
    programmeId === null ? null : describeCohorts(institutionId, programmeId),
  );
  return useMemo(() => mapResult(result, listPopulatedCohorts), [result]);
}
