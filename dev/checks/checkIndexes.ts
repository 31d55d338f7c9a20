import { writeFileSync } from 'node:fs';

import { partition, sortBy, uniqBy } from 'es-toolkit';
import { format, resolveConfig } from 'prettier';

import { LOOPBACK_HOST, PORTS, PROJECT_ID, RULES_PROJECT_ID } from '../emulators/addresses';
import {
  describeIndex,
  findMissingIndexes,
  type Index,
  INDEX_CONFIG_PATH,
  type IndexConfig,
  isSingleFieldIndex,
  normalizeIndex,
  readIndexConfig,
  type ReportedIndex,
} from './indexes';

/** Firestore's limit for a project without billing; with billing it is higher. */
const MAX_COMPOSITE_INDEX_COUNT = 200;

async function fetchUsedIndexes(projectId: string): Promise<Index[]> {
  const url = `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`url=${url} returned status=${response.status}`);
  const { reports = [] } = (await response.json()) as { reports?: { index: ReportedIndex }[] };
  return reports.map(({ index }) => normalizeIndex(index));
}

async function writeConfig(config: IndexConfig): Promise<void> {
  const options = { ...(await resolveConfig(INDEX_CONFIG_PATH)), filepath: INDEX_CONFIG_PATH };
  writeFileSync(INDEX_CONFIG_PATH, await format(JSON.stringify(config), options));
}

/** Compares the queries that the running emulator has served with firestore.indexes.json. */
export async function checkIndexes({ writesMissing = false } = {}): Promise<boolean> {
  const config = readIndexConfig();
  const usedIndexes = uniqBy(
    (await Promise.all([PROJECT_ID, RULES_PROJECT_ID].map(fetchUsedIndexes))).flat(),
    describeIndex,
  );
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
  const declaredCount = readIndexConfig().indexes.length;
  console.log(
    `Indexes: ${usedIndexes.length} used, ${missingIndexes.length} missing, ${declaredCount} composite declared (limit ${MAX_COMPOSITE_INDEX_COUNT}).`,
  );
  return missingIndexes.length === 0 && declaredCount <= MAX_COMPOSITE_INDEX_COUNT;
}
