import { calculationSettingsSchema, programmeOutcomeSchema, termSchema } from './schemas';
import { DEFAULT_SETTINGS } from './types';

test('accepts the default settings', () => {
  expect(calculationSettingsSchema.validateSync(DEFAULT_SETTINGS)).toEqual(DEFAULT_SETTINGS);
});

test.each([
  [{ level2Pct: 70 }, 'Keep this below level 3.'],
  [{ level1Pct: 65 }, 'Keep this below level 2.'],
  [{ coThresholdPct: 101 }, 'Enter a whole number from 1 to 100.'],
  [{ minAttendancePct: 74.5 }, 'Enter a whole number from 0 to 100.'],
])('refuses the settings %j', (changes, message) => {
  const settings = { ...DEFAULT_SETTINGS, ...changes };
  expect(() => calculationSettingsSchema.validateSync(settings)).toThrow(message);
});

test.each([
  ['2026-08-01', 'Choose a date after the start.'],
  ['2028-08-01', 'A term can last at most 400 days.'],
  ['2026-02-30', 'Choose a date.'],
])('refuses a term from 2026-08-01 to %s', (endDate, message) => {
  const term = { termId: null, name: 'Odd 2026', startDate: '2026-08-01', endDate };
  expect(() => termSchema.validateSync(term)).toThrow(message);
});

test.each([0, 3.01, 2.125])('refuses the PO target %d', (target) => {
  const fields = { programmeId: 'cse', outcomeId: null, kind: 'po', code: 'PO1', statement: 'A' };
  expect(() => programmeOutcomeSchema.validateSync({ ...fields, target })).toThrow(
    'Enter a target',
  );
});
