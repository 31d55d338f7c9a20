import {
  addLevelChanges,
  canChangeCoLevels,
  type LevelChanges,
  NO_LEVEL_CHANGES,
} from '@sopan/domain/institution/settingsChanges';
import type { CalculationSettings } from '@sopan/domain/institution/types';
import type { JobReference } from '@sopan/domain/jobs/types';
import { computeCourseResults } from '@sopan/domain/reports/courseResults';
import { compact } from 'es-toolkit';

import type { CommandContext } from '../commands/types';
import { readCoursePage } from '../courses/readCoursePage';
import { type JobDefinition, startJob } from '../jobs/defineJob';
import { readCourseSnapshot } from '../reports/readCourseSnapshot';
import { readOpenTermIds } from './institutionDocuments';

const COURSES_PER_STEP = 10;

interface PreviewInput {
  termIds: string[];
  settings: CalculationSettings;
}

/** Works from the marks, because a stored report cannot say who would meet another threshold. */
export const previewSettingsJob: JobDefinition<
  PreviewInput,
  { lastCourseId: string; totals: LevelChanges },
  LevelChanges
> = {
  kind: 'previewSettings',
  async runStep(context, { termIds, settings }, cursor) {
    if (termIds.length === 0) return { doneCount: 0, totalCount: 0, result: NO_LEVEL_CHANGES };
    const { courses, progress, lastCourseId } = await readCoursePage(context, {
      termIds,
      afterCourseId: cursor?.lastCourseId,
      pageSize: COURSES_PER_STEP,
    });
    const snapshots = await Promise.all(
      courses.map(({ id }) => readCourseSnapshot(context.institution.id, id)),
    );
    const totals = compact(snapshots.map(({ inputs }) => inputs)).reduce(
      (currentTotals, inputs) =>
        addLevelChanges(
          currentTotals,
          computeCourseResults(inputs).summary.coResults,
          computeCourseResults({ ...inputs, settings }).summary.coResults,
        ),
      cursor?.totals ?? NO_LEVEL_CHANGES,
    );
    return lastCourseId
      ? { ...progress, nextCursor: { lastCourseId, totals } }
      : { ...progress, result: totals };
  },
};

export async function previewSettings(
  context: CommandContext,
  settings: CalculationSettings,
): Promise<JobReference> {
  const { id, settings: currentSettings } = context.institution;
  const termIds = canChangeCoLevels(currentSettings, settings) ? await readOpenTermIds(id) : [];
  return startJob(context, previewSettingsJob, { termIds, settings });
}
