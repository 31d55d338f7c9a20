import type { CalendarDate } from '@sopan/domain/dates';
import { getFormItems } from '@sopan/domain/feedback/defaultForms';
import { type FeedbackSummary, summarizeFeedback } from '@sopan/domain/feedback/summaries';
import type { FeedbackFormKind, FeedbackItem, FeedbackReport } from '@sopan/domain/feedback/types';

import {
  describeEarlierFacultyFeedback,
  describeFacultyFeedback,
  describeFeedbackForm,
} from '../services/feedback';
import { createReadyResult, mapResult, type ReadResult } from './readResult';
import { useOptionalDocument, useQuery } from './useRead';
import { useSession } from './useSession';

export interface PreviousFeedback extends FeedbackSummary {
  termName: string;
}

export function useFormItems(kind: FeedbackFormKind): ReadResult<FeedbackItem[]> {
  const result = useOptionalDocument(describeFeedbackForm(useSession().institutionId, kind));
  return mapResult(result, (form) => getFormItems(kind, form));
}

/** The active faculty member's published reports. Empty when the institution has no term. */
export function useOwnFeedback(termId: string | undefined): ReadResult<FeedbackReport[]> {
  const { institutionId, membershipId } = useSession();
  const result = useQuery(
    termId ? describeFacultyFeedback(institutionId, membershipId, termId) : null,
  );
  return termId ? result : createReadyResult([]);
}

/**
 * A faculty member's results in the last term that has any before `startDate`, over all of their
 * courses: successive terms rarely have the same course.
 */
export function usePreviousFeedback(
  facultyId: string | undefined,
  startDate: CalendarDate | undefined,
): PreviousFeedback | null {
  const { institutionId, terms } = useSession();
  const { data: reports = [] } = useQuery(
    facultyId && startDate
      ? describeEarlierFacultyFeedback(institutionId, facultyId, startDate)
      : null,
  );
  const term = terms.find(({ id }) => id === reports[0]?.termId);
  const summary = summarizeFeedback(reports.filter(({ termId }) => termId === term?.id));
  return term && summary ? { ...summary, termName: term.name } : null;
}
