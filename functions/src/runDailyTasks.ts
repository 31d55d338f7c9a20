import { getCalendarDate } from '@sopan/domain/dates';
import { type Institution, institutionCollection } from '@sopan/domain/institution/types';
import { defineInstitutionCollection } from '@sopan/domain/paths';
import { getFirestore } from 'firebase-admin/firestore';
import { logger } from 'firebase-functions';

import { getCollection, getReference, readDocument } from './database';
import type { Dependencies } from './dependencies';
import { serverFeatures } from './features';

const scheduleStateCollection = defineInstitutionCollection<{ lastRunDate: string }>(
  'scheduleStates',
);

/** Does nothing when the tasks have already finished on the institution's current date. */
export async function runInstitutionDailyTasks(
  dependencies: Dependencies,
  institution: Institution,
): Promise<void> {
  const today = getCalendarDate(dependencies.getNow(), institution.timeZone);
  const statePath = scheduleStateCollection.getDocumentPath(institution.id, 'daily');
  if ((await readDocument(getFirestore(), statePath))?.lastRunDate === today) return;
  for (const feature of serverFeatures) await feature.runDailyTask?.(dependencies, institution);
  await getReference(statePath).set({ lastRunDate: today });
}

/** One institution's failure does not stop the others; the next scheduled call repeats it. */
export async function runDailyTasks(dependencies: Dependencies): Promise<void> {
  const { docs } = await getCollection(institutionCollection.getPath()).get();
  for (const document of docs) {
    try {
      await runInstitutionDailyTasks(dependencies, document.data());
    } catch (error) {
      logger.error(`daily tasks failed for institutionId=${document.id}`, error);
    }
  }
}
