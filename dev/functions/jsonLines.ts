import { appendFileSync, readFileSync } from 'node:fs';

export function appendJsonLine(filePath: string, value: unknown): void {
  appendFileSync(filePath, `${JSON.stringify(value)}\n`);
}

/** Leaves out a last line that another process is still writing. */
export function readJsonLines<Value>(filePath: string): Value[] {
  const lines = readFileSync(filePath, { encoding: 'utf8', flag: 'a+' }).split('\n');
  return lines.slice(0, -1).map((line) => JSON.parse(line));
}
