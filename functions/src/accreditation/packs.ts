import { assessReadiness, type Readiness } from '@sopan/domain/accreditation/readiness';
import { formatBatch } from '@sopan/domain/accreditation/scopes';
import {
  type EvidencePack,
  evidencePackCollection,
  type PackScope,
} from '@sopan/domain/accreditation/types';
import type { CommandInput } from '@sopan/domain/commands/commandTable';
import { createNotFoundError, createConflictError } from '@sopan/domain/errors';
import type { FileLink } from '@sopan/domain/files/types';
import type { Programme } from '@sopan/domain/institution/types';
import type { JobReference } from '@sopan/domain/jobs/types';
import { getFirestore } from 'firebase-admin/firestore';

import { createAccessError } from '../commands/authorizeCaller';
import type { CommandContext } from '../commands/types';
import { requireStaffCourse } from '../courses/courseAccess';
import { getReference, requireDocument } from '../database';
import { createFileLink } from '../files/fileLinks';
import { requireProgramme, requireTerm } from '../institution/institutionDocuments';
import { startJob } from '../jobs/defineJob';
import { packJob } from './packJob';
import { listScopedCourses, readCourseStatuses, type ScopedCourse } from './readCourses';

interface Selection extends Pick<EvidencePack, 'courseId' | 'scopeLabel'> {
  scope: PackScope;
  programme: Programme;
  courses: ScopedCourse[];
}

async function selectProgramme(
  { institution }: CommandContext,
  scope: PackScope,
): Promise<Selection> {
  const programme = await requireProgramme(getFirestore(), institution.id, scope.programmeId);
  const term = scope.termId && (await requireTerm(getFirestore(), institution.id, scope.termId));
  const scopeLabel = term ? term.name : formatBatch(scope.batch ?? '');
  const courses = await listScopedCourses(institution.id, scope);
  return { scope, programme, courses, scopeLabel, courseId: null };
}

async function selectCourse(context: CommandContext, courseId: string): Promise<Selection> {
  const course = await requireStaffCourse(context, courseId);
  const { programmeId, termId } = course;
  const programme = await requireProgramme(getFirestore(), context.institution.id, programmeId);
  const term = await requireTerm(getFirestore(), context.institution.id, termId);
  const scope = { programmeId, termId, batch: null };
  const courses = [{ course, isWholeClass: true }];
  return { scope, programme, courses, scopeLabel: term.name, courseId };
}

async function readReadiness(
  { institution }: CommandContext,
  { scope, programme, courses }: Selection,
): Promise<Readiness> {
  return assessReadiness(await readCourseStatuses(institution, courses, scope), {
    programmeOutcomes: programme.outcomes,
    isFeedbackEnabled: institution.enabledModules.includes('feedback'),
    requiresEveryOutcome: scope.batch !== null,
  });
}

function startPack(context: CommandContext, selection: Selection): JobReference {
  const { transaction, institution, actor, now } = context;
  const { scope, courses, scopeLabel, courseId } = selection;
  if (courses.length === 0) {
    throw createConflictError(
      `scope=${JSON.stringify(scope)} has no courses`,
      `${scopeLabel} has no courses in this programme.`,
    );
  }
  const { jobId } = startJob(context, packJob, {
    courseIds: courses.map(({ course }) => course.id),
  });
  transaction.create(getReference(evidencePackCollection.getDocumentPath(institution.id, jobId)), {
    ...scope,
    id: jobId,
    courseId,
    scopeLabel,
    contents: null,
    createdBy: { id: actor.id, name: actor.name },
    createdAt: now,
  });
  return { jobId };
}

export async function getPackReadiness(
  context: CommandContext,
  scope: PackScope,
): Promise<Readiness> {
  return readReadiness(context, await selectProgramme(context, scope));
}

export async function generatePack(
  context: CommandContext,
  scope: PackScope,
): Promise<JobReference> {
  return startPack(context, await selectProgramme(context, scope));
}

export async function getCourseFileReadiness(
  context: CommandContext,
  { courseId }: CommandInput<'getCourseFileReadiness'>,
): Promise<Readiness> {
  return readReadiness(context, await selectCourse(context, courseId));
}

export async function generateCourseFile(
  context: CommandContext,
  { courseId }: CommandInput<'generateCourseFile'>,
): Promise<JobReference> {
  return startPack(context, await selectCourse(context, courseId));
}

export async function getPackLink(
  context: CommandContext,
  { packId, format }: CommandInput<'getPackLink'>,
): Promise<FileLink> {
  const { dependencies, transaction, institution, actor } = context;
  const path = evidencePackCollection.getDocumentPath(institution.id, packId);
  const { courseId, contents } = await requireDocument(transaction, path, 'pack');
  if (actor.role !== 'admin') {
    if (courseId === null) throw createAccessError(`packId=${packId} requires role=admin`);
    await requireStaffCourse(context, courseId);
  }
  if (contents === null) throw createNotFoundError('pack', `packId=${packId} is not built yet`);
  return createFileLink(dependencies, contents.pathByFormat[format]);
}
