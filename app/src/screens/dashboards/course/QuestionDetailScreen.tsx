import { BLOOM_LABELS } from '@sopan/domain/courses/types';
import { formatMarks } from '@sopan/domain/numbers';
import { type CourseQuestion, listCourseQuestions } from '@sopan/domain/reports/insights';
import type { CourseReport } from '@sopan/domain/reports/types';
import { getMarksTotal } from '@sopan/domain/scoring/marksTotals';
import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { HeroCard } from '../../../components/Card';
import { Metric } from '../../../components/Metric';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Stack';
import type { RouteProps } from '../../../navigation/types';
import { ClassScoreList } from './ClassScoreList';
import { getQuestionName } from './QuestionsCard';
import { useScoredClass } from './useScoredClass';

function QuestionSummary({
  report,
  question,
}: {
  report: CourseReport;
  question: CourseQuestion;
}): ReactElement {
  const { meanPct, maxMarks, coIds, bloomLevel, scoredCount } = question;
  return (
    <HeroCard>
      <Metric
        label={`Mean of ${formatCount(scoredCount, 'answer')}`}
        value={meanPct === null ? '–' : formatMarks((meanPct * maxMarks) / 100)}
        suffix={`of ${formatMarks(maxMarks)}`}
      />
      <ProgressBar valuePct={meanPct} targetPct={report.settings.coThresholdPct} />
      <Row wraps>
        {report.coResults
          .filter(({ coId }) => coIds.includes(coId))
          .map(({ coId, code }) => (
            <Badge key={coId} label={code} />
          ))}
        <Badge label={`Bloom ${bloomLevel} · ${BLOOM_LABELS[bloomLevel]}`} />
      </Row>
    </HeroCard>
  );
}

export function QuestionDetailScreen({ route }: RouteProps<'QuestionDetail'>): ReactElement {
  const { courseId, itemId } = route.params;
  const result = useScoredClass(courseId);
  const report = result.data?.report;
  const question =
    report && listCourseQuestions(report).find((candidate) => candidate.itemId === itemId);
  return (
    <ClassScoreList
      title={question ? getQuestionName(question) : 'Question'}
      subtitle={report?.title}
      header={report && question && <QuestionSummary report={report} question={question} />}
      courseId={courseId}
      result={result}
      getTotal={({ scores }) =>
        getMarksTotal(
          scores
            .flatMap(({ countedItems }) => countedItems)
            .filter(({ item }) => item.id === itemId),
        )
      }
    />
  );
}
