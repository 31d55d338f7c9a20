// Import this module first: it chooses the project that the Admin SDK connects to.
import { randomUUID } from 'node:crypto';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../../../dev/emulators/addresses';

// No function belongs to this project, so its data changes only when the test runs server code.
process.env.SOPAN_PROJECT_ID = `${PROJECT_ID}-${randomUUID().slice(0, 8)}`;

const DOCUMENTS_URL = `http://${LOOPBACK_HOST}:${PORTS.firestore}/v1/projects/${process.env.SOPAN_PROJECT_ID}/databases/(default)/documents`;

interface RestDocument {
  name: string;
  fields?: object;
  updateTime: string;
}

/** Every document of the project, by name. */
export type DatabaseSnapshot = Map<string, RestDocument>;

async function callFirestore<Result>(methodName: string, body: object): Promise<Result> {
  const response = await fetch(`${DOCUMENTS_URL}:${methodName}`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`methodName=${methodName} failed: ${await response.text()}`);
  return (await response.json()) as Result;
}

/** Uses the REST API, because the SDK has no query over every collection. */
export async function readSnapshot({ hasFields } = { hasFields: true }): Promise<DatabaseSnapshot> {
  const rows = await callFirestore<{ document?: RestDocument }[]>('runQuery', {
    structuredQuery: {
      from: [{ allDescendants: true }],
      ...(!hasFields && { select: { fields: [{ fieldPath: '__name__' }] } }),
    },
  });
  return new Map(rows.flatMap(({ document }) => (document ? [[document.name, document]] : [])));
}

/** The documents that were created, changed or deleted since `snapshot`. */
export async function listChangedNames(snapshot: DatabaseSnapshot): Promise<string[]> {
  const current = await readSnapshot({ hasFields: false });
  return [...new Set([...snapshot.keys(), ...current.keys()])].filter(
    (name) => snapshot.get(name)?.updateTime !== current.get(name)?.updateTime,
  );
}

/** Also updates the times in `snapshot`, so that it can be compared and restored again. */
export async function restoreSnapshot(snapshot: DatabaseSnapshot): Promise<void> {
  const names = await listChangedNames(snapshot);
  if (names.length === 0) return;
  const { writeResults } = await callFirestore<{ writeResults: { updateTime: string }[] }>(
    'commit',
    {
      writes: names.map((name) =>
        snapshot.has(name)
          ? { update: { name, fields: snapshot.get(name)?.fields } }
          : { delete: name },
      ),
    },
  );
  names.forEach((name, index) => {
    const document = snapshot.get(name);
    if (document) document.updateTime = writeResults[index]!.updateTime;
  });
}
