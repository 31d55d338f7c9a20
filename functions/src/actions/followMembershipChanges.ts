import { type Action, actionCollection } from '@sopan/domain/actions/types';
import type { Institution } from '@sopan/domain/institution/types';
import { type Membership, membershipCollection } from '@sopan/domain/people/types';
import { chunk } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { getCollection, getReference, requireDocument } from '../database';
import type { Dependencies } from '../dependencies';
import { getStudentViewerIds } from './resolveSubject';
import { getViewerIds } from './writeAction';

const MAX_FILTER_SIZE = 30;

function refreshActionPeople(institutionId: string, actionId: string): Promise<void> {
  const path = actionCollection.getDocumentPath(institutionId, actionId);
  return getFirestore().runTransaction(async (transaction) => {
    const requireMember = (id: string): Promise<Membership> =>
      requireDocument(
        transaction,
        membershipCollection.getDocumentPath(institutionId, id),
        'person',
      );
    const action = await requireDocument(transaction, path, 'action');
    const { id, name } = await requireMember(action.owner.id);
    const changes: Partial<Action> = { owner: { id, name } };
    if (action.subject.kind === 'student') {
      const student = await requireMember(action.subject.studentId);
      changes.viewerMembershipIds = getViewerIds(action, getStudentViewerIds(student));
    }
    transaction.update(getReference(path), changes);
  });
}

/** Gives a student's actions to their current parents and mentor, and updates owners' names. */
export async function followMembershipChanges(
  _dependencies: Dependencies,
  institution: Institution,
  memberships: Membership[],
): Promise<void> {
  for (const membershipIds of chunk(
    memberships.map(({ id }) => id),
    MAX_FILTER_SIZE,
  )) {
    const { docs } = await getCollection(actionCollection.getPath(institution.id))
      .where('viewerMembershipIds', 'array-contains-any', membershipIds)
      .select()
      .get();
    await Promise.all(docs.map(({ id }) => refreshActionPeople(institution.id, id)));
  }
}
