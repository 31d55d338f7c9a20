import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { partition, sortBy } from 'es-toolkit';
import { format, resolveConfig } from 'prettier';

import { ROOT_DIRECTORY } from '../directories';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../emulators/addresses';
import {
  describeIndex,
  findMissingIndexes,
  type Index,
  type IndexConfig,
  isSingleFieldIndex,
  normalizeIndex,
  type ReportedIndex,
} from './indexes';

const CONFIG_PATH = path.join(ROOT_DIRECTORY, 'firestore.indexes.json');

async function fetchUsedIndexes(): Promise<Index[]> {
  const url = `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}:indexUsage?database=projects/${PROJECT_ID}/databases/(default)`;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`url=${url} returned status=${response.status}`);
  const { reports = [] } = (await response.json()) as { reports?: { index: ReportedIndex }[] };
  return reports.map(({ index }) => normalizeIndex(index));
}

async function writeConfig(config: IndexConfig): Promise<void> {
  const options = { ...(await resolveConfig(CONFIG_PATH)), filepath: CONFIG_PATH };
  writeFileSync(CONFIG_PATH, await format(JSON.stringify(config), options));
}

/** Compares the queries that the running emulator has served with firestore.indexes.json. */
export async function checkIndexes({ writesMissing = false } = {}): Promise<boolean> {
  const config: IndexConfig = JSON.parse(readFileSync(CONFIG_PATH, 'utf8'));
  const usedIndexes = await fetchUsedIndexes();
  let missingIndexes = findMissingIndexes(config, usedIndexes);
  if (writesMissing) {
    const [singleFieldIndexes, compositeIndexes] = partition(missingIndexes, isSingleFieldIndex);
    const indexes = sortBy([...config.indexes, ...compositeIndexes], [describeIndex]);
    await writeConfig({ ...config, indexes });
    compositeIndexes.forEach((index) => console.log(`Added ${describeIndex(index)}`));
    missingIndexes = singleFieldIndexes;
  }
  for (const index of missingIndexes) {
    const advice = isSingleFieldIndex(index)
      ? 'Add it to fieldOverrides.'
      : 'Add it with "npm run check:indexes -- --write".';
    console.error(`firestore.indexes.json lacks ${describeIndex(index)}. ${advice}`);
  }
  console.log(`Indexes: ${usedIndexes.length} used, ${missingIndexes.length} missing.`);
  return missingIndexes.length === 0;
}
