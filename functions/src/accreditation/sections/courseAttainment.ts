import type { CourseEvidence } from '@sopan/domain/accreditation/types';
import { ASSESSMENT_KIND_LABELS, BLOOM_LABELS } from '@sopan/domain/courses/types';
import { formatDate } from '@sopan/domain/dates';
import { formatPercentage } from '@sopan/domain/numbers';
import type { Achievement } from '@sopan/domain/reports/types';
import { MAX_LEVEL } from '@sopan/domain/scoring/attainment';
import { compact, minBy } from 'es-toolkit';

import { buildDecimalCell, buildNote, buildParagraph } from '../../pdf/report/cells';
import type { ReportCell, ReportChart, ReportRow, ReportSection } from '../../pdf/report/types';
import type { PackData } from '../packData';
import { buildMeetingCell, buildTextColumn, formatCourse } from './columns';

function buildCoRows(course: CourseEvidence): ReportRow[] {
  const buildCells = (achievement: Achievement): ReportCell[] => [
    achievement.scoredCount === 0
      ? null
      : `${achievement.achievedCount} of ${achievement.scoredCount}`,
    buildMeetingCell(achievement, course.settings),
    achievement.level,
  ];
  return course.coResults.map((co) => ({
    group: formatCourse(course),
    cells: [
      co.code,
      ...[co.internal, co.endTerm, co].flatMap(buildCells),
      buildDecimalCell(co.attainment),
    ],
  }));
}

function buildCoChart({ coResults }: CourseEvidence): ReportChart | null {
  const scoredCos = coResults.filter(({ attainment }) => attainment !== null);
  const lowestCo = minBy(scoredCos, ({ attainment }) => attainment ?? 0);
  if (!lowestCo) return null;
  const isLevel = scoredCos.every(({ attainment }) => attainment === lowestCo.attainment);
  return {
    kind: 'chart',
    title: isLevel
      ? `Every assessed CO attains ${lowestCo.attainment?.toFixed(2)}`
      : `Attainment is lowest in ${lowestCo.code}`,
    seriesNames: ['CO attainment'],
    maxValue: MAX_LEVEL,
    categories: coResults.map(({ code, attainment }) => ({ label: code, values: [attainment] })),
  };
}

export function buildCoAttainment({ pack, courses }: PackData): ReportSection {
  const partColumns = ['CIE', 'SEE', 'All'].flatMap((part) => [
    { heading: `${part} achieved`, width: 1.3 },
    { heading: `${part} %` },
    { heading: `${part} level` },
  ]);
  return {
    label: 'Table 3.7.2',
    title: 'Attainment of course outcomes',
    blocks: compact([
      buildParagraph(
        'The students who achieved each CO, out of those with marks on it: in internal assessments (CIE), in the end-term examination (SEE), and over all of them.',
      ),
      {
        kind: 'table',
        fileName: '3.7.2-co-attainment',
        groupHeading: 'Course',
        columns: [buildTextColumn('CO', 1), ...partColumns, { heading: 'Attainment', width: 1.3 }],
        rows: courses.flatMap(buildCoRows),
      },
      buildNote('"-" means that there are no marks yet.'),
      ...(pack.courseId ? courses.map(buildCoChart) : []),
    ]),
  };
}

/** For a course file. */
export function buildAssessmentSection({ courses }: PackData): ReportSection {
  const rows = courses.flatMap(({ assessments, outcomes }) =>
    assessments.flatMap(({ name, kind, date, items }) =>
      items.map(({ label, maxMarks, coIds, bloomLevel, scoredCount, meanPct }) => ({
        group: `${name} (${ASSESSMENT_KIND_LABELS[kind]}, ${formatDate(date)})`,
        cells: [
          label,
          outcomes.flatMap(({ id, code }) => (coIds.includes(id) ? code : [])).join(', '),
          `${bloomLevel} ${BLOOM_LABELS[bloomLevel]}`,
          maxMarks,
          scoredCount,
          meanPct === null ? null : formatPercentage(meanPct),
        ],
      })),
    ),
  );
  return {
    title: 'Assessments',
    blocks: [
      buildParagraph(
        rows.length === 0
          ? 'The course has no questions yet.'
          : 'Every question, with the COs that it assesses and how the class scored.',
      ),
      {
        kind: 'table',
        columns: [
          buildTextColumn('Question', 1.5),
          buildTextColumn('COs', 2),
          buildTextColumn('Bloom level', 1.5),
          { heading: 'Maximum' },
          { heading: 'Students' },
          { heading: 'Mean' },
        ],
        rows,
      },
    ],
  };
}
