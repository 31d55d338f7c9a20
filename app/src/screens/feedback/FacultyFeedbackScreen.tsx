import type { Course } from '@sopan/domain/courses/types';
import { summarizeFeedback } from '@sopan/domain/feedback/summaries';
import type { FeedbackReport } from '@sopan/domain/feedback/types';
import type { Term } from '@sopan/domain/institution/types';
import type { ReactElement } from 'react';

import { Loaded } from '../../components/ReadStates';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { TermPicker, useSelectedTerm } from '../../components/TermPicker';
import { combineResults } from '../../hooks/readResult';
import { useFacultyCourses } from '../../hooks/useCourseData';
import { useOwnFeedback, usePreviousFeedback } from '../../hooks/useFeedback';
import { useSession } from '../../hooks/useSession';
import { FeedbackCourseRow } from './FeedbackCourseRow';
import { FeedbackItemsChart, FeedbackScoreCards, NotEnoughResponses } from './FeedbackSummaryCards';

interface TermFeedbackProps {
  term: Term;
  courses: Course[];
  reports: FeedbackReport[];
}

function TermFeedback({ term, courses, reports }: TermFeedbackProps): ReactElement {
  const previous = usePreviousFeedback(useSession().membershipId, term.startDate);
  const summary = summarizeFeedback(reports);
  if (!summary) return <NotEnoughResponses />;
  return (
    <>
      <FeedbackScoreCards summary={summary} previous={previous} />
      {courses.length > 0 && (
        <>
          <SectionHeader title="By course" />
          <RowGroup>
            {courses.map(({ id, code, title }) => (
              <FeedbackCourseRow
                key={id}
                courseId={id}
                title={title}
                description={code}
                report={reports.find(({ courseId }) => courseId === id)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <FeedbackItemsChart summary={summary} previous={previous} />
    </>
  );
}

export function FacultyFeedbackScreen(): ReactElement {
  const [term, selectTerm] = useSelectedTerm();
  const result = combineResults({
    courses: useFacultyCourses(term?.id ?? null),
    reports: useOwnFeedback(term?.id),
  });
  return (
    <Screen title="Feedback" picker={<TermPicker termId={term?.id} onChange={selectTerm} />}>
      {term ? (
        <Loaded result={result}>{(data) => <TermFeedback term={term} {...data} />}</Loaded>
      ) : (
        <NotEnoughResponses />
      )}
    </Screen>
  );
}
