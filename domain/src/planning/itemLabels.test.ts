import {
  getNextQuestionLabel,
  getNextSubPartLabel,
  groupIntoQuestions,
  insertItems,
  normalizeItemLabel,
} from './itemLabels';

const toItems = (...labels: string[]) => labels.map((label) => ({ label }));

test('equates the spellings of one label', () => {
  expect(['Q1 (a)', 'q.1a', 'Question 1.a', '1-A'].map(normalizeItemLabel)).toEqual([
    '1a',
    '1a',
    '1a',
    '1a',
  ]);
});

test('keeps 1.1 apart from 11', () => {
  expect(normalizeItemLabel('1.1')).not.toBe(normalizeItemLabel('11'));
});

test('suggests the next question', () => {
  expect([undefined, 'Q9b', '3.2', 'Viva'].map(getNextQuestionLabel)).toEqual([
    'Q1',
    'Q10',
    '4',
    '',
  ]);
});

test('suggests the next sub-part', () => {
  expect(['Q1a', 'Q1(b)', '3.2', 'Q1'].map(getNextSubPartLabel)).toEqual([
    'Q1b',
    'Q1(c)',
    '3.3',
    null,
  ]);
});

test('inserts a late sub-part in label order', () => {
  expect(insertItems(toItems('Q1a', 'Q2', 'Q10'), toItems('Q1b'))).toEqual(
    toItems('Q1a', 'Q1b', 'Q2', 'Q10'),
  );
});

test('appends to items that are not in label order', () => {
  expect(insertItems(toItems('Viva', 'Record'), toItems('Demo'))).toEqual(
    toItems('Viva', 'Record', 'Demo'),
  );
});

test('groups adjacent sub-parts', () => {
  expect(groupIntoQuestions(toItems('Q1a', 'Q1b', 'Q11'))).toEqual([
    toItems('Q1a', 'Q1b'),
    toItems('Q11'),
  ]);
});
