import { findPoAttainment, getSurveyAttainment } from '@sopan/domain/accreditation/packAttainment';
import { SURVEY_KIND_LABELS } from '@sopan/domain/accreditation/types';
import { computePoResults, isBelowTarget, MAX_LEVEL } from '@sopan/domain/scoring/attainment';
import { formatCount, formatList } from '@sopan/domain/text';
import { compact, maxBy } from 'es-toolkit';

import { buildDecimalCell, buildNote, buildParagraph } from '../../pdf/report/cells';
import type { ReportChart, ReportRow, ReportSection } from '../../pdf/report/types';
import type { PackData } from '../packData';
import {
  buildCourseMatrixRows,
  buildMatrixCells,
  buildMatrixColumns,
  groupCoursesByTerm,
} from './columns';

function hasIndirectData({ attainments }: PackData): boolean {
  return attainments.some(({ indirect }) => indirect !== null);
}

/** The programme figure of the dashboards, which is defined per term. */
function buildProgrammeFigureRows(data: PackData): ReportRow[] {
  return groupCoursesByTerm(data).map((courses) => {
    const [{ term, programmeOutcomes, settings }] = courses;
    const coResults = courses.flatMap((course) => course.coResults);
    const results = computePoResults(programmeOutcomes, coResults, settings.poMethod);
    return {
      cells: buildMatrixCells(data, term.name, ({ outcome }) =>
        findPoAttainment(results, outcome.id),
      ),
    };
  });
}

export function buildDirectAttainment(data: PackData): ReportSection {
  const meanCells = buildMatrixCells(
    data,
    'Direct attainment (mean over courses)',
    ({ direct }) => direct,
  );
  const section: ReportSection = {
    label: 'Table 3.8.1',
    title: 'Direct attainment of POs and PSOs',
    blocks: [
      buildParagraph(
        'From marks. The last row is the mean over the courses that address each outcome; "-" is an outcome that is not mapped or has no marks yet.',
      ),
      {
        kind: 'table',
        fileName: '3.8.1-direct-attainment',
        groupHeading: 'Term',
        columns: buildMatrixColumns(data, 'Course'),
        rows: [
          ...buildCourseMatrixRows(data, ({ poResults }, poId) =>
            findPoAttainment(poResults, poId),
          ),
          { cells: meanCells, isSummary: true },
        ],
      },
    ],
  };
  if (data.pack.courseId !== null) return section;
  section.blocks.push(
    buildParagraph(
      "The programme figure below, which the institution's dashboards show, applies the PO formula once to all the COs of a term. It can differ from the mean over courses, and is not used in table 3.8.3.",
    ),
    {
      kind: 'table',
      fileName: 'programme-figure',
      columns: buildMatrixColumns(data, 'Programme figure'),
      rows: buildProgrammeFigureRows(data),
    },
  );
  return section;
}

export function buildIndirectAttainment(data: PackData): ReportSection {
  const heading = { label: 'Table 3.8.2', title: 'Indirect attainment of POs and PSOs' };
  if (!hasIndirectData(data)) {
    const text =
      'There is no indirect data: no course feedback on COs is published and no survey is entered. It is not counted as 0; overall attainment is the direct attainment alone.';
    return { ...heading, blocks: [buildParagraph(text)] };
  }
  const ratedCourseCount = data.courses.filter(({ feedback }) => feedback !== null).length;
  const feedbackLabel = `Course feedback (${formatCount(ratedCourseCount, 'course')})`;
  const surveyRows = data.surveys.map((survey) => {
    const responses = formatCount(survey.responseCount, 'response');
    const label = `${SURVEY_KIND_LABELS[survey.kind]} (${responses})`;
    return {
      cells: buildMatrixCells(data, label, ({ outcome }) =>
        getSurveyAttainment(survey, outcome.id),
      ),
    };
  });
  return {
    ...heading,
    blocks: [
      buildParagraph(
        'From surveys, on the 0 to 3 scale. The last row is the mean of the rows that have a figure.',
      ),
      {
        kind: 'table',
        fileName: '3.8.2-indirect-attainment',
        columns: buildMatrixColumns(data, 'Survey'),
        rows: compact([
          ratedCourseCount > 0 && {
            cells: buildMatrixCells(data, feedbackLabel, ({ feedback }) => feedback),
          },
          ...surveyRows,
          {
            cells: buildMatrixCells(data, 'Indirect attainment', ({ indirect }) => indirect),
            isSummary: true,
          },
        ]),
      },
    ],
  };
}

function buildComparisonChart({ attainments }: PackData): ReportChart | null {
  const differences = attainments.flatMap(({ outcome, direct, indirect }) =>
    direct === null || indirect === null
      ? []
      : [{ code: outcome.code, difference: Math.abs(direct - indirect) }],
  );
  const largest = maxBy(differences, ({ difference }) => difference);
  if (!largest) return null;
  return {
    kind: 'chart',
    title: `Marks and surveys differ most on ${largest.code}, by ${largest.difference.toFixed(2)}`,
    seriesNames: ['Direct', 'Indirect'],
    maxValue: MAX_LEVEL,
    categories: attainments.map(({ outcome, direct, indirect }) => ({
      label: outcome.code,
      values: [direct, indirect],
    })),
  };
}

export function buildOverallAttainment(data: PackData): ReportSection {
  const { attainments, directWeightPct } = data;
  const directOnlyCodes = attainments
    .filter(({ direct, indirect }) => direct !== null && indirect === null)
    .map(({ outcome }) => outcome.code);
  const overallCells = attainments.map(({ overall, outcome: { target } }) =>
    buildDecimalCell(overall, isBelowTarget({ attainment: overall, target })),
  );
  const rows: ReportRow[] = [
    { cells: buildMatrixCells(data, `Direct (${directWeightPct}%)`, ({ direct }) => direct) },
    {
      cells: buildMatrixCells(
        data,
        `Indirect (${100 - directWeightPct}%)`,
        ({ indirect }) => indirect,
      ),
    },
    { cells: ['Overall attainment', ...overallCells], isSummary: true },
    { cells: buildMatrixCells(data, 'Target', ({ outcome }) => outcome.target) },
  ];
  return {
    label: 'Table 3.8.3',
    title: 'Overall attainment of POs and PSOs',
    blocks: compact([
      buildParagraph(
        compact([
          `Direct and indirect attainment are blended ${directWeightPct}:${100 - directWeightPct}.`,
          directOnlyCodes.length > 0 &&
            `There is no indirect data for ${formatList(directOnlyCodes, directOnlyCodes.length)}, so direct attainment stands alone there.`,
        ]).join(' '),
      ),
      {
        kind: 'table',
        fileName: '3.8.3-overall-attainment',
        columns: buildMatrixColumns(data, 'Assessment'),
        rows,
      },
      buildNote('A shaded figure is below its target.'),
      buildComparisonChart(data),
    ]),
  };
}
