import { getTermProgress } from './termProgress';

test.each([
  ['2026-08-02', 'upcoming', 'Starts in 1 day'],
  ['2026-08-03', 'running', 'Week 1 of 4'],
  ['2026-08-10', 'running', 'Week 2 of 4'],
  ['2026-08-30', 'running', 'Week 4 of 4'],
  ['2026-08-31', 'ended', 'Ended 30 Aug 2026'],
])('on %s a term of 3 to 30 August is %s', (today, phase, summary) => {
  const term = { startDate: '2026-08-03', endDate: '2026-08-30', status: 'open' } as const;
  expect(getTermProgress(term, today)).toMatchObject({ phase, summary });
});
