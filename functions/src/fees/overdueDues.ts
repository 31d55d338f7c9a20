import type { CalendarDate } from '@sopan/domain/dates';
import { type FeeDue, feeDueCollection } from '@sopan/domain/fees/types';
import type { Query } from 'firebase-admin/firestore';

import { getCollection } from '../database';

export function queryOverdueDues(institutionId: string, today: CalendarDate): Query<FeeDue> {
  return getCollection(feeDueCollection.getPath(institutionId))
    .where('isOutstanding', '==', true)
    .where('dueDate', '<', today);
}
