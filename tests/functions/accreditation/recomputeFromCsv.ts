import { mean, sumBy } from 'es-toolkit';

import type { CsvFiles, CsvRow } from '../../support/packs';

// A reviewer's calculation from the archive's README. It uses none of the product's formulas.

const TOLERANCE = 1e-9;

type Figure = number | null;

function roundFigure(value: number): number {
  return Math.round(value * 100 + TOLERANCE) / 100;
}

function averageFigures(figures: Figure[]): Figure {
  const values = figures.filter((figure) => figure !== null);
  return values.length === 0 ? null : roundFigure(mean(values));
}

function computeLevel(
  coCode: string,
  questions: CsvRow[],
  marks: CsvRow[],
  method: CsvRow,
): Figure {
  const decisions = marks.flatMap((student) => {
    const shares = questions.flatMap((question) => {
      const number = question['No.']!;
      const coCodes = question.COs!.split('; ');
      const text = student[`${number}: ${question.Assessment} ${question.Question}`]!;
      const isCounted =
        coCodes.includes(coCode) &&
        !['', 'AB'].includes(text) &&
        !student['Not counted']!.split('; ').includes(number);
      const share = 1 / coCodes.length;
      return isCounted
        ? { earned: Number(text) * share, max: Number(question.Maximum) * share }
        : [];
    });
    if (shares.length === 0) return [];
    const scorePct =
      (100 * sumBy(shares, ({ earned }) => earned)) / sumBy(shares, ({ max }) => max);
    return scorePct + TOLERANCE >= Number(method['CO threshold (%)']);
  });
  if (decisions.length === 0) return null;
  const meetingPct = (100 * decisions.filter(Boolean).length) / decisions.length;
  return [1, 2, 3].filter((level) => meetingPct >= Number(method[`Level ${level} (%)`])).length;
}

function computeCoAttainment(
  files: CsvFiles,
  course: CsvRow,
  coCode: string,
  method: CsvRow,
): Figure {
  const questions = files[course['Questions file']!]!;
  const marks = files[course['Marks file']!]!;
  const computePartLevel = (...parts: string[]): Figure =>
    computeLevel(
      coCode,
      questions.filter(({ Part }) => parts.includes(Part!)),
      marks,
      method,
    );
  if (method['CO method'] === 'All marks together') return computePartLevel('CIE', 'SEE');
  const internalLevel = computePartLevel('CIE');
  const endTermLevel = computePartLevel('SEE');
  if (internalLevel === null || endTermLevel === null) return internalLevel ?? endTermLevel;
  const weight = Number(method['CIE weight (%)']) / 100;
  return internalLevel * weight + endTermLevel * (1 - weight);
}

function averageCourses(
  files: CsvFiles,
  poCode: string,
  getCoFigure: (course: CsvRow, coCode: string, method: CsvRow) => Figure,
): Figure {
  const courseFigures = files['courses.csv']!.map((course) => {
    const method = files['method.csv']!.find(({ Term }) => Term === course.Term)!;
    const cos = files['1.4.2-course-articulation.csv']!.flatMap((row) => {
      if (row.Course !== course.Course || row[poCode] === '') return [];
      const figure = getCoFigure(course, row.CO!, method);
      return figure === null ? [] : { figure, strength: Number(row[poCode]) };
    });
    if (cos.length === 0) return null;
    const strengthSum = sumBy(cos, ({ strength }) => strength);
    return roundFigure(
      method['PO method'] === 'Weighted mean'
        ? sumBy(cos, ({ figure, strength }) => figure * strength) / strengthSum
        : ((strengthSum / cos.length) * mean(cos.map(({ figure }) => figure))) / 3,
    );
  });
  return averageFigures(courseFigures);
}

/** The direct, indirect and overall attainment of one PO, from the archive's inputs alone. */
export function recomputeAttainment(files: CsvFiles, poCode: string): Figure[] {
  const ratings = files['indirect-ratings.csv']!;
  const scaleRating = (row: CsvRow): number => (3 * Number(row.Average)) / Number(row['Out of']);
  const direct = averageCourses(files, poCode, (...input) => computeCoAttainment(files, ...input));
  const feedback = averageCourses(files, poCode, ({ Course }, coCode) => {
    const rating = ratings.find((row) => row.Course === Course && row.Outcome === coCode);
    return rating ? scaleRating(rating) : null;
  });
  const surveyRatings = ratings.filter(
    ({ Course, Outcome }) => Course === '' && Outcome === poCode,
  );
  const indirect = averageFigures([feedback, ...surveyRatings.map(scaleRating).map(roundFigure)]);
  const directLabel = files['3.8.3-overall-attainment.csv']![0]!.Assessment!;
  const weight = Number(/\d+/.exec(directLabel)![0]) / 100;
  if (direct === null || indirect === null) return [direct, indirect, direct];
  return [direct, indirect, roundFigure(direct * weight + indirect * (1 - weight))];
}
