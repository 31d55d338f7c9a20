import { formatAcademicYear } from '@sopan/domain/fees/academicYears';
import { AVERAGED_YEAR_COUNT, type IndexResult } from '@sopan/domain/ranking/indices';
import { range } from 'es-toolkit';

import { buildDecimalCell, buildNote, buildParagraph } from '../../pdf/report/cells';
import type { ReportSection } from '../../pdf/report/types';
import type { PackData } from '../packData';
import { buildTextColumn } from './columns';

function listAveragedYears(indices: IndexResult[]): number[] {
  const years = indices.flatMap(({ averagedPoints }) => averagedPoints.map(({ year }) => year));
  return years.length === 0 ? [] : range(Math.min(...years), Math.max(...years) + 1);
}

export function buildIndexSection({ indices }: PackData): ReportSection {
  const title = 'Student and faculty indices';
  const years = listAveragedYears(indices);
  if (years.length === 0) {
    const text = 'The yearly figures that these indices need have not been entered.';
    return { title, blocks: [buildParagraph(text)] };
  }
  return {
    title,
    blocks: [
      buildParagraph(
        `From the programme's yearly figures. Each index is the mean of its latest ${AVERAGED_YEAR_COUNT} years, or of those among them that are entered.`,
      ),
      {
        kind: 'table',
        fileName: 'indices',
        columns: [
          buildTextColumn('Index', 2.1),
          buildTextColumn('Formula', 3.4),
          ...years.map((year) => ({ heading: formatAcademicYear(year) })),
          { heading: 'Mean', width: 0.9 },
          { heading: 'Self-assessed marks', width: 1.5 },
          { heading: 'Out of', width: 0.8 },
        ],
        rows: indices.map((index) => ({
          cells: [
            index.title,
            index.formula,
            ...years.map((year) =>
              buildDecimalCell(
                index.averagedPoints.find((point) => point.year === year)?.value ?? null,
              ),
            ),
            buildDecimalCell(index.mean),
            buildDecimalCell(index.marks),
            index.maxMarks,
          ],
        })),
      },
      buildNote(
        "The marks are the institution's own assessment by the SAR formulas, not an award by NBA.",
      ),
    ],
  };
}
