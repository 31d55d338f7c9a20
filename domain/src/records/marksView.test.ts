import type { Assessment, Enrolment } from '../courses/types';
import { scoreAssessment } from '../scoring/assessmentScore';
import { DEFAULT_MARKS_VIEW, listVisibleStudentIds, type MarksView } from './marksView';

const PAPER: Pick<Assessment, 'items' | 'choiceGroups' | 'isLocked'> = {
  items: [{ id: 'q1', label: 'Q1', maxMarks: 10, coIds: [], bloomLevel: 1 }],
  choiceGroups: [],
  isLocked: false,
};

const STUDENTS = [
  { studentId: 'zoya', name: 'Zoya Khan', rollNumber: 'CS001', section: 'A', value: null },
  { studentId: 'arun', name: 'Arun Das', rollNumber: 'CS002', section: 'A', value: 3 },
  { studentId: 'mira', name: 'Mira Rao', rollNumber: 'CS013', section: 'B', value: 9 },
];

test.each<[Partial<MarksView>, string[]]>([
  [{}, ['zoya', 'arun', 'mira']],
  [{ order: 'name' }, ['arun', 'mira', 'zoya']],
  [{ order: 'highestTotal' }, ['mira', 'arun', 'zoya']],
  [{ order: 'lowestTotal' }, ['arun', 'mira', 'zoya']],
  [{ searchText: ' RAO ' }, ['mira']],
  [{ searchText: '002' }, ['arun']],
  [{ group: { section: 'A', labBatch: null } }, ['zoya', 'arun']],
  [{ showsOnlyIncomplete: true }, ['zoya']],
])('the view %j lists %j', (view, expectedIds) => {
  const scoreByStudentId = new Map(
    STUDENTS.map(({ studentId, value }) => [
      studentId,
      scoreAssessment(PAPER, { q1: { value, editedAt: 0, editedBy: '' } }),
    ]),
  );
  const enrolments = STUDENTS as unknown as Enrolment[];
  expect(
    listVisibleStudentIds(enrolments, scoreByStudentId, { ...DEFAULT_MARKS_VIEW, ...view }),
  ).toEqual(expectedIds);
});
