import type { CalculationSettings, Programme } from '@sopan/domain/institution/types';
import type { DocumentPath } from '@sopan/domain/paths';
import { findPosBelowTarget } from '@sopan/domain/recommendations/classRules';
import { ADMINS_TARGET, type TargetedFinding } from '@sopan/domain/recommendations/types';
import {
  buildProgrammeCourseEntry,
  listProgrammeCourses,
  summarizeProgramme,
} from '@sopan/domain/reports/programmeResults';
import {
  getProgrammeReportId,
  institutionReportCollection,
  type ProgrammeReport,
  programmeReportCollection,
  type ProgrammeSummary,
} from '@sopan/domain/reports/types';
import { isEqual, omit } from 'es-toolkit';
import { FieldPath, FieldValue, getFirestore } from 'firebase-admin/firestore';

import { runInQueue } from '../commands/runInQueue';
import { getReference, readDocument, type Writer } from '../database';
import {
  type FindingStates,
  invalidateFindingStates,
  writeFindings,
} from '../recommendations/writeFindings';
import type { ProgrammeTerm } from './recomputeState';
import type { RecomputeRun } from './saveCourseResults';

/** Every course of a programme updates this one document, so a run may have to wait its turn. */
const MAX_TRANSACTION_ATTEMPT_COUNT = 20;

interface StoredProgrammeReport extends ProgrammeReport {
  /** Kept for a deleted course too, so that a late run cannot bring its entry back. */
  sourceReadTimeByCourseId: Record<string, number>;
  findingStates: FindingStates;
}

interface ProgrammeDefinition {
  programme: Programme;
  settings: CalculationSettings;
}

/** The run's outcomes and settings, unless another course has stored them from a later read. */
function chooseDefinition(
  readTime: number,
  runDefinition: ProgrammeDefinition | undefined,
  report: StoredProgrammeReport | undefined,
): ProgrammeDefinition | undefined {
  if (!report) return runDefinition;
  const isLatest = Object.values(report.sourceReadTimeByCourseId).every((time) => time <= readTime);
  if (isLatest && runDefinition) return runDefinition;
  const { programmeId: id, name, code } = report.summary;
  return { programme: { id, name, code, outcomes: report.outcomes }, settings: report.settings };
}

function writeInstitutionEntry(
  writer: Writer,
  institutionId: string,
  termId: string,
  summary: ProgrammeSummary,
): void {
  const entry = summary.courseCount > 0 ? summary : FieldValue.delete();
  writer.set(
    getReference(institutionReportCollection.getDocumentPath(institutionId, termId)),
    { termId, summaryByProgrammeId: { [summary.programmeId]: entry } },
    { mergeFields: ['termId', new FieldPath('summaryByProgrammeId', summary.programmeId)] },
  );
}

function commitProgrammeResults(
  { institutionId, courseId, readTime, isRebuild, computed }: RecomputeRun,
  { programmeId, termId }: ProgrammeTerm,
): Promise<void> {
  const current = computed?.inputs.course.programmeId === programmeId ? computed : null;
  const ownEntry = current && { [courseId]: buildProgrammeCourseEntry(current.results) };
  const path = programmeReportCollection.getDocumentPath(
    institutionId,
    getProgrammeReportId(termId, programmeId),
  ) as DocumentPath<StoredProgrammeReport>;

  return getFirestore().runTransaction(
    async (transaction) => {
      const stored = await readDocument(transaction, path);
      if ((stored?.sourceReadTimeByCourseId[courseId] ?? 0) > readTime) return;
      const definition = chooseDefinition(readTime, current?.inputs, stored);
      if (!definition) return;

      const entryByCourseId = { ...omit(stored?.entryByCourseId ?? {}, [courseId]), ...ownEntry };
      const entries = listProgrammeCourses({ entryByCourseId });
      const summary = summarizeProgramme(definition.programme, entries, definition.settings);
      const findings = findPosBelowTarget(summary, termId, entries).map(
        (finding): TargetedFinding => ({
          ruleCode: 'poBelowTarget',
          target: ADMINS_TARGET,
          finding,
        }),
      );
      const storedStates = stored?.findingStates ?? {};
      transaction.set(getReference(path), {
        programmeId,
        termId,
        settings: definition.settings,
        outcomes: definition.programme.outcomes,
        summary,
        entryByCourseId,
        sourceReadTimeByCourseId: { ...stored?.sourceReadTimeByCourseId, [courseId]: readTime },
        findingStates: writeFindings(
          transaction,
          { institutionId, termId, sourceId: programmeId },
          findings,
          isRebuild ? invalidateFindingStates(storedStates) : storedStates,
        ),
      });
      if (isRebuild || !isEqual(summary, stored?.summary)) {
        writeInstitutionEntry(transaction, institutionId, termId, summary);
      }
    },
    { maxAttempts: MAX_TRANSACTION_ATTEMPT_COUNT },
  );
}

/** Replaces the course's entry in one programme report, or removes it if the course is not there. */
export function saveProgrammeResults(
  run: RecomputeRun,
  programmeTerm: ProgrammeTerm,
): Promise<void> {
  const reportId = getProgrammeReportId(programmeTerm.termId, programmeTerm.programmeId);
  return runInQueue(`${run.institutionId}/${reportId}`, () =>
    commitProgrammeResults(run, programmeTerm),
  );
}
