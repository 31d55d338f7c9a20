import { parseBloomLevel, parseCoCodes, parseHeading, parseMarkCell } from './cellText';

test.each([
  ['0', 0],
  ['7,5', 7.5],
  ['7.500', 7.5],
  ['', null],
  ['-', null],
  ['A', 'absent'],
  ['ab', 'absent'],
  ['Absent', 'absent'],
  ['FF', undefined],
  ['-1', undefined],
  ['7.125', undefined],
  ['2027-01-02', undefined],
])('parses the mark cell %j as %j', (text, expectedValue) => {
  expect(parseMarkCell(text)).toBe(expectedValue);
});

test.each([
  ['co 1', ['CO1']],
  ['C01', ['CO1']],
  ['CO-02', ['CO2']],
  ['CO10', ['CO10']],
  ['2', ['CO2']],
  ['CO1 & CO2', ['CO1', 'CO2']],
  ['CO1,3', ['CO1', 'CO3']],
  ['C01 and C03', ['CO1', 'CO3']],
  ['CO1 to CO4', ['CO1', 'CO2', 'CO3', 'CO4']],
  ['CO2-CO4', ['CO2', 'CO3', 'CO4']],
  ['c301.2', ['C301.2']],
  ['', []],
])('parses the CO cell %j as %j', (text, expectedCodes) => {
  expect(parseCoCodes(text)).toEqual(expectedCodes);
});

test.each([
  ['4', 4],
  ['L2', 2],
  ['K6', 6],
  ['Analyze', 4],
  ['7', null],
  ['', null],
])('parses the Bloom cell %j as %j', (text, expectedLevel) => {
  expect(parseBloomLevel(text)).toBe(expectedLevel);
});

test.each([
  ['CO1 (40)', 'CO1', 40, ['CO1'], null],
  ['Q1(a)', 'Q1(a)', null, [], null],
  ['Q1(a) [2.5 marks]', 'Q1(a)', 2.5, [], null],
  ['Q2/10', 'Q2', 10, [], null],
  ['Viva out of 15', 'Viva', 15, [], null],
  ['Q3 (5M, CO2, L3)', 'Q3', 5, ['CO2'], 3],
  ['Q4 (CO1 & CO2) (Max: 8)', 'Q4', 8, ['CO1', 'CO2'], null],
])('splits the heading %j', (heading, label, maxMarks, coCodes, bloomLevel) => {
  expect(parseHeading(heading)).toEqual({ label, maxMarks, coCodes, bloomLevel });
});
