import { resolveEditTime } from './editTime';

const HOUR_MS = 3_600_000;
const SERVER_NOW = 100 * HOUR_MS;

function buildSample(serverHour: number, clockErrorHours: number) {
  return { serverTime: serverHour * HOUR_MS, deviceTime: (serverHour + clockErrorHours) * HOUR_MS };
}

// The clocks are compared at hour 90, the edit is made at hour 95 and synced at hour 100.
test.each([
  ['is right', 0, 0, 0],
  ['is always ahead', 48, 48, 48],
  ['is corrected after the edit', -48, -48, 0],
  ['is reset before the edit', 0, -48, -48],
])('finds the time of an edit when the clock %s', (_, errorBefore, errorAtEdit, errorAtSync) => {
  const deviceTime = (95 + errorAtEdit) * HOUR_MS;
  expect(
    resolveEditTime(
      deviceTime,
      buildSample(90, errorBefore),
      buildSample(100, errorAtSync),
      SERVER_NOW,
    ),
  ).toBe(95 * HOUR_MS);
});

test('never returns a time in the future', () => {
  expect(resolveEditTime(500 * HOUR_MS, null, buildSample(100, 0), SERVER_NOW)).toBe(SERVER_NOW);
});
