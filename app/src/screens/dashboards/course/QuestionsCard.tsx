import { BLOOM_LABELS } from '@sopan/domain/courses/types';
import { type CourseQuestion, rankQuestions } from '@sopan/domain/reports/insights';
import type { CourseReport } from '@sopan/domain/reports/types';
import type { ReactElement } from 'react';

import { ChartCard } from '../../../components/charts/ChartCard';
import { TargetBars } from '../../../components/charts/TargetBars';
import { useAppNavigation } from '../../../navigation/types';
import { buildScoreBar } from '../cards/scoreBar';

const MAX_QUESTION_COUNT = 5;

export function getQuestionName({ assessmentName, label }: CourseQuestion): string {
  return `${assessmentName}, ${label}`;
}

export function QuestionsCard({
  report,
  questions,
}: {
  report: CourseReport;
  questions: CourseQuestion[];
}): ReactElement | null {
  const navigation = useAppNavigation();
  const weakestQuestions = rankQuestions(questions).slice(0, MAX_QUESTION_COUNT);
  const [weakestQuestion] = weakestQuestions;
  if (!weakestQuestion) return null;
  return (
    <ChartCard
      title={`${getQuestionName(weakestQuestion)} is the weakest question`}
      subtitle="Class mean, lowest first"
    >
      <TargetBars
        bars={weakestQuestions.map((question) => ({
          ...buildScoreBar(
            `${getQuestionName(question)} · ${BLOOM_LABELS[question.bloomLevel]}`,
            question.meanPct,
            report.settings.coThresholdPct,
          ),
          onPress: () =>
            navigation.push('QuestionDetail', {
              courseId: report.courseId,
              itemId: question.itemId,
            }),
        }))}
      />
    </ChartCard>
  );
}
