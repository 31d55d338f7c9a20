import type { CoursePlan } from '@sopan/domain/courses/types';
import { summarizeFeedback } from '@sopan/domain/feedback/summaries';
import { type FeedbackReport, MAX_RATING } from '@sopan/domain/feedback/types';
import { formatList } from '@sopan/domain/text';
import { minBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { ChartCard } from '../../components/charts/ChartCard';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/ReadStates';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { combineResults } from '../../hooks/readResult';
import { useCourse, useCoursePlan } from '../../hooks/useCourseData';
import { usePreviousFeedback } from '../../hooks/useFeedback';
import { useOptionalDocument } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { type RouteProps, useAppNavigation } from '../../navigation/types';
import { describeFeedbackReport } from '../../services/feedback';
import { FeedbackItemsChart, FeedbackScoreCards, NotEnoughResponses } from './FeedbackSummaryCards';
import { RatingBars } from './RatingSummaryCards';

interface ResultsProps {
  report: FeedbackReport;
  plan: CoursePlan;
}

function ConfidenceChart({ report, plan }: ResultsProps): ReactElement | null {
  const items = plan.outcomes.flatMap(({ id, code, statement }) => {
    const confidence = report.confidenceByCoId[id];
    return confidence ? [{ id, label: code, statement, ...confidence }] : [];
  });
  const lowestItem = minBy(items, ({ average }) => average);
  if (!lowestItem) return null;
  return (
    <ChartCard
      title={`Students are least confident in ${lowestItem.label}`}
      subtitle={`Their own confidence in each outcome, out of ${MAX_RATING}`}
    >
      <RatingBars items={items} />
    </ChartCard>
  );
}

function PublishedResults({ report, plan }: ResultsProps): ReactElement {
  const { role, membershipId, isModuleEnabled } = useSession();
  const navigation = useAppNavigation();
  const facultyId = role === 'faculty' ? membershipId : report.facultyIds[0];
  const previous = usePreviousFeedback(facultyId, report.termStartDate);
  const summary = summarizeFeedback([report]);
  if (!summary) return <NotEnoughResponses />;

  const [lowestItem] = summary.improvementAreas;
  const action =
    facultyId && lowestItem && isModuleEnabled('actions')
      ? {
          label: 'Create action',
          icon: 'flag' as const,
          onPress: () =>
            navigation.navigate('ActionForm', {
              subject: { kind: 'faculty', facultyId, termId: report.termId },
              title: `Improve ${lowestItem.label.toLowerCase()} in ${report.code}`,
              ownerId: facultyId,
            }),
        }
      : undefined;

  return (
    <>
      <FeedbackScoreCards summary={summary} previous={previous} />
      <FeedbackItemsChart summary={summary} previous={previous} action={action} />
      <ConfidenceChart report={report} plan={plan} />
      {role === 'admin' && (
        <RowGroup>
          <ListRow
            icon="chatbubbles"
            title="Comments"
            subtitle="Without names, and hidden from the course's faculty"
            onPress={() => navigation.navigate('FeedbackComments', { courseId: report.courseId })}
          />
        </RowGroup>
      )}
    </>
  );
}

export function CourseFeedbackResultsScreen({
  route,
  navigation,
}: RouteProps<'CourseFeedbackResults'>): ReactElement {
  const { courseId } = route.params;
  const { institutionId, isModuleEnabled } = useSession();
  const result = combineResults({
    course: useCourse(courseId),
    plan: useCoursePlan(courseId),
    report: useOptionalDocument(describeFeedbackReport(institutionId, courseId)),
  });
  const course = result.data?.course;
  return (
    <Screen
      title={course?.title ?? 'Course feedback'}
      subtitle={
        course && `Feedback · ${formatList(course.faculty.map(({ name }) => name)) || course.code}`
      }
    >
      <Loaded result={result}>
        {({ report, plan }) =>
          report ? (
            <PublishedResults report={report} plan={plan} />
          ) : (
            <>
              <NotEnoughResponses />
              {isModuleEnabled('notices') && (
                <Button
                  label="Remind the class"
                  variant="tinted"
                  icon="megaphone"
                  onPress={() => navigation.navigate('NoticeForm', { courseId })}
                />
              )}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
