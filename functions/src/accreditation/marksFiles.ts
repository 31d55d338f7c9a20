import { ASSESSMENT_KIND_LABELS } from '@sopan/domain/courses/types';
import type { ExportTable } from '@sopan/domain/files/types';
import type { CourseSources } from '@sopan/domain/reports/courseResults';
import {
  type ScoredStudent,
  sortAssessmentsByDate,
} from '@sopan/domain/reports/studentCourseResult';

export type MarksFiles = Record<'questions' | 'marks', ExportTable['rows']>;

/** Questions are numbered through the course, because two assessments can share a name. */
export function buildMarksFiles(
  { plan, records }: CourseSources,
  students: ScoredStudent[],
): MarksFiles {
  const questions = sortAssessmentsByDate(plan.assessments)
    .flatMap((assessment) => assessment.items.map((item) => ({ assessment, item })))
    .map((question, index) => ({ ...question, number: index + 1 }));
  const questionRows = questions.map(({ assessment, item, number }) => [
    number,
    assessment.name,
    ASSESSMENT_KIND_LABELS[assessment.kind],
    assessment.kind === 'endterm' ? 'SEE' : 'CIE',
    assessment.date,
    item.label,
    item.maxMarks,
    plan.outcomes.flatMap(({ id, code }) => (item.coIds.includes(id) ? code : [])).join('; '),
    item.bloomLevel,
  ]);

  const cellsByStudentId = new Map(records.map(({ studentId, cells }) => [studentId, cells]));
  const markRows = students.map(({ enrolment, scores }) => {
    const cells = cellsByStudentId.get(enrolment.studentId) ?? {};
    const countedItemIds = new Set(
      scores.flatMap(({ countedItems }) => countedItems.map(({ item }) => item.id)),
    );
    const values = questions.map(({ item }) => cells[item.id]?.value ?? null);
    const uncountedQuestions = questions.filter(
      ({ item }, index) => typeof values[index] === 'number' && !countedItemIds.has(item.id),
    );
    return [
      enrolment.rollNumber,
      enrolment.name,
      enrolment.batch,
      uncountedQuestions.map(({ number }) => number).join('; '),
      ...values.map((value) => (value === 'absent' ? 'AB' : value)),
    ];
  });

  const markHeadings = questions.map(
    ({ assessment, item, number }) => `${number}: ${assessment.name} ${item.label}`,
  );
  return {
    questions: [
      ['No.', 'Assessment', 'Kind', 'Part', 'Date', 'Question', 'Maximum', 'COs', 'Bloom level'],
      ...questionRows,
    ],
    marks: [['Roll number', 'Name', 'Batch', 'Not counted', ...markHeadings], ...markRows],
  };
}
