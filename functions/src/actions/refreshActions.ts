import { type Action, actionCollection } from '@sopan/domain/actions/types';
import type { Institution } from '@sopan/domain/institution/types';
import { type Membership, membershipCollection } from '@sopan/domain/people/types';
import { chunk, isEqual } from 'es-toolkit';
import { getFirestore, type Query } from 'firebase-admin/firestore';

import { getCollection, getReference, requireDocument } from '../database';
import type { Dependencies } from '../dependencies';
import { MAX_IN_FILTER_SIZE } from '../firestoreLimits';
import { resolveStoredSubject } from './resolveSubject';
import { getViewerIds } from './writeAction';

const CONCURRENT_ACTION_COUNT = 20;

/** Updates what an action copies: its owner's name, its subject's label and its viewers. */
function refreshAction(institutionId: string, actionId: string): Promise<void> {
  const path = actionCollection.getDocumentPath(institutionId, actionId);
  return getFirestore().runTransaction(async (transaction) => {
    const action = await requireDocument(transaction, path, 'action');
    const ownerPath = membershipCollection.getDocumentPath(institutionId, action.owner.id);
    const { id, name } = await requireDocument(transaction, ownerPath, 'person');
    const { label, viewerIds } = await resolveStoredSubject(transaction, institutionId, action);
    const nextAction: Action = {
      ...action,
      owner: { id, name },
      subjectLabel: label,
      viewerMembershipIds: getViewerIds(action, viewerIds),
    };
    if (!isEqual(nextAction, action)) transaction.set(getReference(path), nextAction);
  });
}

async function refreshActions(institutionId: string, query: Query<Action>): Promise<void> {
  const { docs } = await query.select().get();
  for (const documents of chunk(docs, CONCURRENT_ACTION_COUNT)) {
    await Promise.all(documents.map(({ id }) => refreshAction(institutionId, id)));
  }
}

export async function refreshMemberActions(
  _dependencies: Dependencies,
  institution: Institution,
  memberships: Membership[],
): Promise<void> {
  const actions = getCollection(actionCollection.getPath(institution.id));
  for (const members of chunk(memberships, MAX_IN_FILTER_SIZE)) {
    const ids = members.map(({ id }) => id);
    await refreshActions(
      institution.id,
      actions.where('viewerMembershipIds', 'array-contains-any', ids),
    );
  }
}

export function refreshCourseActions(institutionId: string, courseId: string): Promise<void> {
  const actions = getCollection(actionCollection.getPath(institutionId));
  return refreshActions(institutionId, actions.where('subject.courseId', '==', courseId));
}
