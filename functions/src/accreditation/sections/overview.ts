import { CRITERION_LABELS } from '@sopan/domain/accreditation/readiness';
import { isBelowTarget, MAX_LEVEL } from '@sopan/domain/scoring/attainment';
import { formatCount, formatList } from '@sopan/domain/text';
import { compact, uniq } from 'es-toolkit';

import { buildDecimalCell, buildParagraph, buildSubheading } from '../../pdf/report/cells';
import type { ReportChart, ReportSection } from '../../pdf/report/types';
import type { PackData } from '../packData';
import { buildTextColumn, formatCourse } from './columns';

function describeScope({ pack, programmeName, courses }: PackData): string {
  const openTerms = courses.filter(({ term }) => term.status === 'open');
  const openTermNames = uniq(openTerms.map(({ term }) => term.name));
  return compact([
    `This ${pack.courseId ? 'file' : 'pack'} covers ${formatCount(courses.length, 'course')} of ${programmeName}, ${pack.scopeLabel}.`,
    pack.batch !== null && "Attainment counts only this batch's students in each course.",
    openTermNames.length > 0 &&
      `Figures of ${formatList(openTermNames)} are provisional until the term is closed.`,
    'The marks behind every figure are in the accompanying CSV files.',
  ]).join(' ');
}

function buildOverallChart({ attainments }: PackData): ReportChart | null {
  const measured = attainments.filter(({ overall }) => overall !== null);
  if (measured.length === 0) return null;
  const belowTarget = measured.filter(({ overall, outcome }) =>
    isBelowTarget({ attainment: overall, target: outcome.target }),
  );
  return {
    kind: 'chart',
    title: `${measured.length - belowTarget.length} of ${formatCount(measured.length, 'measured outcome')} met the target`,
    seriesNames: ['Overall attainment'],
    maxValue: MAX_LEVEL,
    categories: attainments.map(({ outcome: { code, target }, overall }) => ({
      label: code,
      values: [overall],
      target,
    })),
  };
}

export function buildSummarySection(data: PackData): ReportSection {
  const { criteria, courseCount, gaps } = data.readiness;
  return {
    title: 'Summary',
    blocks: compact([
      buildParagraph(describeScope(data)),
      buildOverallChart(data),
      buildSubheading('Completeness of the evidence'),
      {
        kind: 'table',
        fileName: 'completeness',
        columns: [
          buildTextColumn('Criterion', 3),
          { heading: 'Courses complete' },
          { heading: 'Courses' },
          { heading: 'Gaps' },
        ],
        rows: criteria.map(({ criterion, completeCount }) => ({
          cells: [
            CRITERION_LABELS[criterion],
            completeCount,
            courseCount,
            gaps.filter((gap) => gap.criterion === criterion).length,
          ],
        })),
      },
    ]),
  };
}

export function buildOutcomeSection({ attainments }: PackData): ReportSection {
  return {
    title: 'Programme outcomes',
    blocks: [
      buildParagraph(
        'Programme outcomes (POs) and programme-specific outcomes (PSOs), with their targets on the 0 to 3 scale.',
      ),
      {
        kind: 'table',
        fileName: 'programme-outcomes',
        columns: [
          buildTextColumn('Outcome', 1),
          buildTextColumn('Statement', 7),
          { heading: 'Target' },
        ],
        rows: attainments.map(({ outcome: { code, statement, target } }) => ({
          cells: [code, statement, buildDecimalCell(target)],
        })),
      },
    ],
  };
}

export function buildGapSection({ readiness: { gaps }, courses }: PackData): ReportSection {
  const labelByCourseId = new Map(courses.map((course) => [course.courseId, formatCourse(course)]));
  return {
    title: 'Gaps in the evidence',
    blocks: [
      buildParagraph(
        gaps.length === 0
          ? 'There are no gaps: every course meets every criterion.'
          : `${formatCount(gaps.length, 'gap')} remained when this was prepared. A missing figure is left out of every mean; it is never counted as 0.`,
      ),
      {
        kind: 'table',
        fileName: 'gaps',
        groupHeading: 'Criterion',
        columns: [
          buildTextColumn('Course', 5),
          buildTextColumn('Gap', 4),
          buildTextColumn('Faculty', 3),
        ],
        rows: gaps.map(({ criterion, course, description }) => ({
          group: CRITERION_LABELS[criterion],
          cells: [
            labelByCourseId.get(course?.courseId ?? '') ?? 'Whole programme',
            description,
            formatList(course?.faculty.map(({ name }) => name) ?? []) || null,
          ],
        })),
      },
    ],
  };
}
