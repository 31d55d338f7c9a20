import type { EligibilityStatus } from '@sopan/domain/eligibility/types';
import type { Term } from '@sopan/domain/institution/types';
import { compact, uniq } from 'es-toolkit';

import { mapResult, type ReadResult } from '../../hooks/readResult';
import { useReads } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { describeEligibilityStatus } from '../../services/eligibility';

interface StudentEligibility {
  term: Term | null;
  /** Null without an enrolment in the term. */
  result: ReadResult<EligibilityStatus | null>;
}

/** Terms may overlap, so without a `termId` it takes the running term that the student is in. */
export function useStudentEligibility(
  studentId: string | null,
  termId?: string,
): StudentEligibility {
  const { institutionId, terms, currentTerm, today } = useSession();
  const runningTerms = terms.filter(
    ({ startDate, endDate }) => startDate <= today && today <= endDate,
  );
  const termIds = termId
    ? [termId]
    : uniq(compact([currentTerm, ...runningTerms]).map(({ id }) => id));
  const statuses = useReads(
    studentId === null
      ? []
      : termIds.map((id) => describeEligibilityStatus(institutionId, id, studentId)),
  );
  const result = mapResult(statuses, (candidates) => candidates.find(Boolean) ?? null);
  const shownTermId = result.data?.termId ?? termIds[0];
  return { term: terms.find(({ id }) => id === shownTermId) ?? null, result };
}
