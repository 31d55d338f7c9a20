import { getMeanStrength } from '@sopan/domain/accreditation/packAttainment';

import { buildParagraph } from '../../pdf/report/cells';
import type { ReportSection } from '../../pdf/report/types';
import type { PackData } from '../packData';
import {
  buildCourseMatrixRows,
  buildMatrixColumns,
  buildTextColumn,
  formatCourse,
} from './columns';

export function buildCourseArticulation(data: PackData): ReportSection {
  const poIds = data.attainments.map(({ outcome }) => outcome.id);
  return {
    label: 'Table 1.4.2',
    title: 'Course articulation matrix',
    blocks: [
      buildParagraph(
        'How strongly each course outcome addresses each programme outcome: 1 slight, 2 moderate, 3 substantial, and "-" not at all.',
      ),
      {
        kind: 'table',
        fileName: '1.4.2-course-articulation',
        groupHeading: 'Course',
        columns: [buildTextColumn('CO', 1.25), ...buildMatrixColumns(data, 'Statement')],
        rows: data.courses.flatMap((course) =>
          course.outcomes.map(({ code, statement, strengthByPoId }) => ({
            group: formatCourse(course),
            cells: [code, statement, ...poIds.map((poId) => strengthByPoId[poId] ?? null)],
          })),
        ),
      },
    ],
  };
}

export function buildProgrammeArticulation(data: PackData): ReportSection {
  return {
    label: 'Table 1.5.1',
    title: 'Programme articulation matrix',
    blocks: [
      buildParagraph("The mean strength of each course's mapped COs."),
      {
        kind: 'table',
        fileName: '1.5.1-programme-articulation',
        groupHeading: 'Term',
        columns: buildMatrixColumns(data, 'Course'),
        rows: buildCourseMatrixRows(data, getMeanStrength),
      },
    ],
  };
}
