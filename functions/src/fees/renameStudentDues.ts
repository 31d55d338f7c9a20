import { feeDueCollection } from '@sopan/domain/fees/types';
import type { Institution } from '@sopan/domain/institution/types';
import type { Membership } from '@sopan/domain/people/types';
import { chunk, keyBy } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';

import { getCollection } from '../database';
import type { Dependencies } from '../dependencies';
import { queryByValues } from '../queryByValues';
import { toFeeStudent } from './feeStudents';

const STUDENTS_PER_TRANSACTION = 30;

/** Keeps the overdue list's names current. A receipt keeps the name that it was issued to. */
export async function renameStudentDues(
  _dependencies: Dependencies,
  institution: Institution,
  memberships: Membership[],
): Promise<void> {
  const collection = getCollection(feeDueCollection.getPath(institution.id));
  const students = memberships.filter(({ role }) => role === 'student').map(toFeeStudent);
  for (const group of chunk(students, STUDENTS_PER_TRANSACTION)) {
    const studentById = keyBy(group, ({ studentId }) => studentId);
    await getFirestore().runTransaction(async (transaction) => {
      const studentIds = Object.keys(studentById);
      for (const due of await queryByValues(transaction, collection, 'studentId', studentIds)) {
        const { studentName, rollNumber } = studentById[due.studentId] ?? due;
        if (studentName === due.studentName && rollNumber === due.rollNumber) continue;
        transaction.update(collection.doc(due.id), { studentName, rollNumber });
      }
    });
  }
}
