import type { ActionSubject } from '@sopan/domain/actions/subjects';

import type { IconName } from '../../components/Icon';

/** `audience` says who reads an action on that kind of subject, beside its owner and creator. */
export const SUBJECT_APPEARANCES: Record<
  ActionSubject['kind'],
  { icon: IconName; audience: string }
> = {
  none: { icon: 'flag', audience: 'Seen by the owner and management' },
  student: { icon: 'school', audience: 'Seen by the student, parents, mentor and management' },
  faculty: { icon: 'person', audience: 'Seen by this faculty member and management' },
  co: { icon: 'locate', audience: 'Seen by the course faculty and management' },
  po: { icon: 'speedometer', audience: 'Seen by the owner and management' },
};
