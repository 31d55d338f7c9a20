import { buildAssessment, buildCells, buildItem } from '../testing/courseBuilders';
import { getAssessmentMaxMarks, scoreAssessment } from './assessmentScore';

const plainPaper = buildAssessment();
const eitherOrPaper = buildAssessment({
  choiceGroups: [
    { id: 'choice', bestCount: 1, questions: [{ itemIds: ['q1'] }, { itemIds: ['q2'] }] },
  ],
});
const subPartPaper = buildAssessment({
  items: [buildItem('q1a', { maxMarks: 5 }), buildItem('q1b', { maxMarks: 5 }), buildItem('q2')],
  choiceGroups: [
    { id: 'choice', bestCount: 1, questions: [{ itemIds: ['q1a', 'q1b'] }, { itemIds: ['q2'] }] },
  ],
});

test.each([
  [{}, 'blank', null],
  [{ q1: 7, q2: null }, 'partial', null],
  [{ q1: 7, q2: 0 }, 'complete', 35],
  [{ q1: 'absent', q2: 'absent' }, 'absent', 0],
] as const)('a row of %j is %s', (values, status, scorePct) => {
  expect(scoreAssessment(plainPaper, buildCells(values))).toMatchObject({ status, scorePct });
});

test('locking completes a partly filled row and leaves its blanks out', () => {
  const score = scoreAssessment({ ...plainPaper, isLocked: true }, buildCells({ q1: 7 }));
  expect(score).toMatchObject({ status: 'complete', earnedMarks: 7, maxMarks: 10 });
});

test('an either/or question counts the better answer', () => {
  const score = scoreAssessment(eitherOrPaper, buildCells({ q1: 4, q2: 7 }));
  expect(score).toMatchObject({ earnedMarks: 7, maxMarks: 10 });
});

test('the question that was not chosen may stay blank', () => {
  expect(scoreAssessment(eitherOrPaper, buildCells({ q2: 0 })).status).toBe('complete');
});

test('one full-marks sub-part does not beat a whole answer', () => {
  expect(scoreAssessment(subPartPaper, buildCells({ q1a: 5, q2: 9 })).earnedMarks).toBe(9);
});

test('a blank sub-part of the chosen question is required', () => {
  expect(scoreAssessment(subPartPaper, buildCells({ q1a: 5 })).blankRequiredItemIds).toEqual([
    'q1b',
  ]);
});

test('the maximum counts only the best N of a choice group', () => {
  expect(getAssessmentMaxMarks(subPartPaper)).toBe(10);
});
