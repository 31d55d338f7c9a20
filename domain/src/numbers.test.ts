import { formatPercentage, parseMarks, roundTo } from './numbers';

test.each([
  [(100 * 16) / 23, [50, 60, 70], '69.56%'],
  [(100 * 149) / 200, [75], '74.5%'],
  [39.999, [40], '39.99%'],
  [69.57, [], '70%'],
  [70, [70], '70%'],
])('formats %d against thresholds %j as %s', (valuePct, thresholdsPct, expected) => {
  expect(formatPercentage(valuePct, thresholdsPct)).toBe(expected);
});

test.each([
  ['7,5', 7.5],
  [' 7.25 ', 7.25],
  ['0', 0],
  ['.5', 0.5],
  ['7.255', null],
  ['-1', null],
  ['1e2', null],
  ['', null],
])('parses the mark "%s" as %s', (text, expected) => {
  expect(parseMarks(text)).toBe(expected);
});

test('rounds a half up although its binary value is just below it', () => {
  expect(roundTo(1.005, 2)).toBe(1.01);
});
