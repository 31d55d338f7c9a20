import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../directories';

/** Concatenates rules/*.rules into firestore.rules, and returns the text. */
export function generateRulesFile(): string {
  const directory = path.join(ROOT_DIRECTORY, 'rules');
  const areaFileNames = readdirSync(directory).filter((name) => /^[a-z].*\.rules$/.test(name));
  const rules = ['_head.rules', ...areaFileNames.sort(), '_tail.rules']
    .map((name) => readFileSync(path.join(directory, name), 'utf8'))
    .join('');
  const rulesPath = path.join(ROOT_DIRECTORY, 'firestore.rules');
  if (readFileSync(rulesPath, { encoding: 'utf8', flag: 'a+' }) !== rules) {
    writeFileSync(rulesPath, rules);
  }
  return rules;
}
