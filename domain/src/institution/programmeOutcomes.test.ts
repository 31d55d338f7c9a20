import { buildNbaOutcomes } from './nbaOutcomes';
import { getNextOutcomeCode, sortOutcomes } from './programmeOutcomes';
import type { ProgrammeOutcome } from './types';

const nbaOutcomes = buildNbaOutcomes('nba11', (code) => code);

test("Ethics is PO7 in NBA's current list and PO8 in the earlier one", () => {
  const findEthics = (outcomes: ProgrammeOutcome[]) =>
    outcomes.find(({ statement }) => statement === 'Ethics')?.code;
  const earlierOutcomes = buildNbaOutcomes('nba12', (code) => code);
  expect([findEthics(nbaOutcomes), findEthics(earlierOutcomes)]).toEqual(['PO7', 'PO8']);
});

test('sorts PO2 before PO10 and PSOs last', () => {
  const pso: ProgrammeOutcome = { id: 'a', kind: 'pso', code: 'A1', statement: '', target: 2 };
  expect(sortOutcomes([pso, ...[...nbaOutcomes].reverse()])).toEqual([...nbaOutcomes, pso]);
});

test('suggests the first unused code of the kind', () => {
  const outcomes = nbaOutcomes.filter(({ code }) => code !== 'PO4');
  expect([getNextOutcomeCode(outcomes, 'po'), getNextOutcomeCode(outcomes, 'pso')]).toEqual([
    'PO4',
    'PSO1',
  ]);
});
