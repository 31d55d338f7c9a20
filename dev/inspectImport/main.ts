import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';

import { RefusalError } from '@sopan/domain/errors';
import {
  FILE_TOO_LARGE_MESSAGE,
  MAX_FILE_SIZE_BYTES,
  type Worksheet,
} from '@sopan/domain/files/types';
import { parseRoster } from '@sopan/domain/people/parseRoster';
import { readWorksheets } from '@sopan/functions/files/readWorksheets';

import { inspectMarks } from './inspectMarks';

const USAGE = 'Usage: npm run -s inspect-import -- marks|roster FILE [WORKSHEET]';

const INSPECTOR_BY_MODE = new Map<string, (worksheets: Worksheet[]) => unknown>([
  ['marks', inspectMarks],
  ['roster', parseRoster],
]);

async function inspectFile([mode = '', filePath, worksheetName]: string[]): Promise<unknown> {
  const inspect = INSPECTOR_BY_MODE.get(mode);
  if (!inspect || !filePath) throw new Error(USAGE);
  // npm runs scripts in the repository root and keeps the caller's directory in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '.', filePath);
  if ((await stat(path)).size > MAX_FILE_SIZE_BYTES) throw new Error(FILE_TOO_LARGE_MESSAGE);
  const worksheets = await readWorksheets(basename(path), await readFile(path));
  if (worksheetName === undefined) return inspect(worksheets);
  const worksheet = worksheets.find(({ name }) => name === worksheetName);
  if (!worksheet) throw new Error(`The file has no worksheet named "${worksheetName}".`);
  return inspect([worksheet]);
}

inspectFile(process.argv.slice(2)).then(
  (result) => console.log(JSON.stringify(result)),
  (error: Error) => {
    console.error(error instanceof RefusalError ? error.details.userMessage : error.message);
    process.exitCode = 1;
  },
);
