import type { CourseEvidence } from '@sopan/domain/accreditation/types';
import { formatRating, summarizeFeedback } from '@sopan/domain/feedback/summaries';
import { MAX_RATING, PUBLICATION_BATCH_SIZE } from '@sopan/domain/feedback/types';
import { compact } from 'es-toolkit';

import { buildParagraph } from '../../pdf/report/cells';
import type { ReportRow, ReportSection } from '../../pdf/report/types';
import type { PackData } from '../packData';
import { buildTextColumn, formatCourse } from './columns';

function buildFeedbackRows(course: CourseEvidence): ReportRow[] {
  const { feedback, outcomes } = course;
  const summary = feedback && summarizeFeedback([feedback]);
  if (!summary) return [];
  const confidences = outcomes.flatMap(({ id, code }) => {
    const confidence = feedback.confidenceByCoId[id];
    return confidence ? [{ label: code, ...confidence }] : [];
  });
  const formatAverages = (averages: { label: string; average: number }[]): string | null =>
    averages.map(({ label, average }) => `${label} ${formatRating(average)}`).join(', ') || null;
  const cells = [
    formatCourse(course),
    summary.responseCount,
    { value: summary.score, text: formatRating(summary.score) },
    formatAverages(summary.items),
    formatAverages(confidences),
  ];
  return [{ cells }];
}

export function buildFeedbackSection({ pack, courses }: PackData): ReportSection {
  const rows = courses.flatMap(buildFeedbackRows);
  const introduction = compact([
    rows.length === 0
      ? `No course has the ${PUBLICATION_BATCH_SIZE} responses that publication needs.`
      : `Published averages out of ${MAX_RATING}. Responses are anonymous, and neither they nor their comments are part of this evidence.`,
    rows.length > 0 && pack.batch !== null && 'They cover the whole class of each course.',
  ]);
  return {
    title: 'Student feedback',
    blocks: [
      buildParagraph(introduction.join(' ')),
      {
        kind: 'table',
        fileName: 'feedback',
        columns: [
          buildTextColumn('Course', 3),
          { heading: 'Responses', width: 1.15 },
          { heading: 'Score', width: 0.8 },
          buildTextColumn('Questions', 3.4),
          buildTextColumn('Confidence in COs', 2.4),
        ],
        rows,
      },
    ],
  };
}
