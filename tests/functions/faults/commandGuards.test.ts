import {
  type DatabaseSnapshot,
  listChangedNames,
  readSnapshot,
  restoreSnapshot,
} from './support/isolatedDatabase';

import { randomUUID } from 'node:crypto';

import { type CommandName, commandTable } from '@sopan/domain/commands/commandTable';
import type { CommandDefinition } from '@sopan/domain/commands/defineCommand';
import { RefusalError } from '@sopan/domain/errors';
import { MAX_FILE_SIZE_BYTES } from '@sopan/domain/files/types';
import { ROLES } from '@sopan/domain/people/types';
import { dispatchCommand } from '@sopan/functions/commands/dispatchCommand';
import { difference } from 'es-toolkit';
import { get } from 'es-toolkit/compat';

import type { Member } from '../../support/college';
import { createTestDependencies } from '../../support/dependencies';
import { buildCommandInput, getCaller, UNCHECKED_ID_PATHS } from './support/commandInputs';
import { type FieldPath, type Input, listFields, replaceField } from './support/generateInput';
import { createPopulatedCollege, type PopulatedCollege } from './support/populatedCollege';

const OVERSIZED_ARRAY_LENGTH = 2_001;
const OVERSIZED_TEXT_LENGTH = 10_000;

type Outcome = { result: unknown } | { refusalCode: string; message: string };

const dependencies = createTestDependencies();
let college: PopulatedCollege;
let otherCollege: PopulatedCollege;
let snapshot: DatabaseSnapshot;

beforeAll(async () => {
  [college, otherCollege] = await Promise.all([createPopulatedCollege(), createPopulatedCollege()]);
  snapshot = await readSnapshot();
});

function buildOversizedValue(path: FieldPath, value: unknown): unknown {
  if (path.at(-1) === 'base64') return 'A'.repeat(MAX_FILE_SIZE_BYTES * 2);
  if (typeof value === 'string') return value.padEnd(OVERSIZED_TEXT_LENGTH, 'x');
  if (typeof value === 'number') return Number.MAX_SAFE_INTEGER;
  return Array.isArray(value) ? Array(OVERSIZED_ARRAY_LENGTH).fill(value[0]) : undefined;
}

describe.each(Object.keys(commandTable) as CommandName[])('%s', (commandName) => {
  const definition: CommandDefinition = commandTable[commandName];

  /** Rejects on any error other than a refusal, which the callable would report as `internal`. */
  async function send(
    input: unknown,
    { caller = getCaller(college, commandName), ...fields }: Input & { caller?: Member } = {},
  ): Promise<Outcome> {
    const { institutionId, role, userId } = caller;
    const request = { commandName, institutionId, role, requestId: randomUUID(), input, ...fields };
    try {
      return { result: await dispatchCommand(dependencies, userId, request) };
    } catch (error) {
      if (error instanceof RefusalError) return { refusalCode: error.code, message: error.message };
      throw error;
    }
  }

  /** Returns the paths of the variants that were not refused. */
  async function sendVariants(variants: { path: FieldPath; input: Input }[]): Promise<string[]> {
    const outcomes = await Promise.all(variants.map(({ input }) => send(input)));
    return variants
      .filter((_, index) => 'result' in outcomes[index]!)
      .map(({ path }) => path.join('.'));
  }

  afterAll(() => restoreSnapshot(snapshot));

  test('refuses every other role, a role that is only claimed, and another institution', async () => {
    const input = buildCommandInput(college, commandName);
    const outcomes = await Promise.all([
      send(input, {
        caller: getCaller(otherCollege, commandName),
        institutionId: college.institutionId,
      }),
      ...difference(ROLES, definition.roles).flatMap((role) => [
        send(input, { caller: college[role] }),
        send(input, { caller: college[role], role: definition.roles[0] }),
      ]),
    ]);
    for (const outcome of outcomes) {
      expect(outcome).toMatchObject({ refusalCode: 'permission-denied' });
    }
  });

  /** The input with one id of the other college. The two colleges' inputs differ only in ids. */
  function listForeignVariants({ isChecked }: { isChecked: boolean }) {
    const input = buildCommandInput(college, commandName);
    const uncheckedPaths = UNCHECKED_ID_PATHS[commandName] ?? [];
    return listFields(buildCommandInput(otherCollege, commandName))
      .filter(({ path, value }) => typeof value === 'string' && value !== get(input, path))
      .filter(({ path }) => uncheckedPaths.includes(path.join('.')) !== isChecked)
      .map(({ path, value }) => ({ path, input: replaceField(input, path, value) }));
  }

  test("refuses another institution's id in any field", async () => {
    const variants = listForeignVariants({ isChecked: true });
    for (const { input } of variants) definition.schema.validateSync(input);

    expect(await sendVariants(variants)).toEqual([]);
  });

  test('refuses a missing or null value in any required field', async () => {
    const input = buildCommandInput(college, commandName);
    const variants = listFields(input)
      .flatMap(({ path }) =>
        [undefined, null].map((value) => ({ path, input: replaceField(input, path, value) })),
      )
      .concat({ path: [], input: {} })
      .filter((variant) => !definition.schema.isValidSync(variant.input));

    expect(await sendVariants(variants)).toEqual([]);
  });

  test('refuses an oversized text, number or list in any field', async () => {
    const input = buildCommandInput(college, commandName);
    const variants = listFields(definition.schema.cast(input, { stripUnknown: true })).flatMap(
      ({ path, value }) => {
        const oversizedValue = buildOversizedValue(path, value);
        return oversizedValue ? [{ path, input: replaceField(input, path, oversizedValue) }] : [];
      },
    );

    expect(await sendVariants(variants)).toEqual([]);
  });

  test('has changed nothing for any of those requests', async () => {
    expect(await listChangedNames(snapshot)).toEqual([]);
  });

  if (commandName in UNCHECKED_ID_PATHS) {
    test('neither shows nor changes another institution through an unchecked id', async () => {
      const variants = listForeignVariants({ isChecked: false });
      const outcomes = await Promise.all(variants.map(({ input }) => send(input)));

      const changedNames = await listChangedNames(snapshot);
      await restoreSnapshot(snapshot);
      const foreignIds = [
        otherCollege.institutionId,
        otherCollege.student.id,
        otherCollege.faculty.id,
      ];
      expect(JSON.stringify([outcomes, changedNames])).not.toMatch(
        new RegExp(foreignIds.join('|')),
      );
    });
  }

  test('accepts the valid input, and changes nothing when its requestId is repeated', async () => {
    const input = buildCommandInput(college, commandName);
    const requestId = randomUUID();
    const outcome = await send(input, { requestId });
    // A refusal here means that `getInputOverrides` needs an entry for the command.
    expect(outcome).toHaveProperty('result');
    const savedSnapshot = await readSnapshot({ hasFields: false });

    const repeatedOutcome = await send(input, { requestId });

    expect(await listChangedNames(savedSnapshot)).toEqual([]);
    if (definition.storesResult !== false) expect(repeatedOutcome).toEqual(outcome);
  });
});
