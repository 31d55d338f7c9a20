import type { TargetedFinding } from '../recommendations/types';
import { formatRating, isSatisfactory, MIN_SATISFACTORY_RATING } from './summaries';
import { type FeedbackReport, MAX_RATING } from './types';

/** The expert system's improvement-area rule: one finding per low item and faculty member. */
export function findImprovementAreas(report: FeedbackReport): TargetedFinding[] {
  const { courseId, programmeId, termId, title } = report;
  const lowItems = report.items.filter(({ average }) => !isSatisfactory(average));
  return report.facultyIds.flatMap((facultyId) =>
    lowItems.map(({ id, label, statement, average, ratingCount }) => ({
      ruleCode: 'improvementArea',
      target: { id: facultyId, role: 'faculty' },
      finding: {
        id: `${courseId}-${id}`,
        programmeId,
        title: `${label} is rated low in ${title}`,
        evidence:
          `${ratingCount} students rated “${statement}” ${formatRating(average)} of ${MAX_RATING}, ` +
          `below ${formatRating(MIN_SATISFACTORY_RATING)}.`,
        nextStep: 'Ask the class for one change that would help, and try it this week',
        shortfall: (100 * (MIN_SATISFACTORY_RATING - average)) / MAX_RATING,
        subject: { kind: 'faculty', facultyId, termId },
      },
    })),
  );
}
