import { isSurveyInScope } from '@sopan/domain/accreditation/scopes';
import {
  type CourseEvidence,
  type EvidencePack,
  type OutcomeSurvey,
  outcomeSurveyCollection,
} from '@sopan/domain/accreditation/types';
import { type Action, actionCollection } from '@sopan/domain/actions/types';
import { getCalendarDate } from '@sopan/domain/dates';
import { getAcademicYear } from '@sopan/domain/fees/academicYears';
import type { Institution } from '@sopan/domain/institution/types';
import { computeIndices, type IndexResult } from '@sopan/domain/ranking/indices';
import { yearlyFiguresCollection } from '@sopan/domain/ranking/types';
import { sortBy } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { readSubjectFigure } from '../actions/readSubjectFigure';
import { getCollection, readDocument } from '../database';
import { requireProgramme } from '../institution/institutionDocuments';
import { queryByValues } from '../queryByValues';
import type { PackSources, TrackedAction } from './packData';

async function readSurveys(institutionId: string, pack: EvidencePack): Promise<OutcomeSurvey[]> {
  const { docs } = await getCollection(outcomeSurveyCollection.getPath(institutionId))
    .where('programmeId', '==', pack.programmeId)
    .get();
  const surveys = docs.map((document) => document.data());
  return sortBy(surveys, ['createdAt']).filter((survey) => isSurveyInScope(survey, pack));
}

async function readIndices(institution: Institution, pack: EvidencePack): Promise<IndexResult[]> {
  const path = yearlyFiguresCollection.getDocumentPath(institution.id, pack.programmeId);
  const figures = await readDocument(getFirestore(), path);
  const academicYear = getAcademicYear(getCalendarDate(pack.createdAt, institution.timeZone));
  return computeIndices(figures?.valuesByYear ?? {}, academicYear);
}

/** A course file has no actions on POs, which its faculty may not be allowed to see. */
async function readActions(
  institution: Institution,
  pack: EvidencePack,
  courses: CourseEvidence[],
): Promise<TrackedAction[]> {
  if (!institution.enabledModules.includes('actions')) return [];
  const collection = getCollection(actionCollection.getPath(institution.id));
  const query = collection.where('programmeId', '==', pack.programmeId);
  const termIds = courses.map(({ term }) => term.id);
  const courseIds = new Set(courses.map(({ courseId }) => courseId));
  const isIncluded = ({ subject, status }: Action): boolean =>
    status !== 'dropped' &&
    (subject.kind === 'co'
      ? courseIds.has(subject.courseId)
      : subject.kind === 'po' && pack.courseId === null);
  const actions = (await queryByValues(null, query, 'termId', termIds)).filter(isIncluded);
  return Promise.all(
    sortBy(actions, ['createdAt']).map(async (action) => ({
      ...action,
      currentFigure: await readSubjectFigure(institution, action.subject),
    })),
  );
}

/** `courses` are in code order. */
export async function readPackSources(
  institution: Institution,
  pack: EvidencePack,
  courses: CourseEvidence[],
): Promise<PackSources> {
  const isCourseFile = pack.courseId !== null;
  const [programme, surveys, actions, indices] = await Promise.all([
    requireProgramme(getFirestore(), institution.id, pack.programmeId),
    isCourseFile ? [] : readSurveys(institution.id, pack),
    readActions(institution, pack, courses),
    isCourseFile ? [] : readIndices(institution, pack),
  ]);
  return {
    pack,
    institution,
    programmeName: programme.name,
    courses: sortBy(courses, [({ term }) => term.startDate, ({ term }) => term.id]),
    surveys,
    actions,
    indices,
  };
}
