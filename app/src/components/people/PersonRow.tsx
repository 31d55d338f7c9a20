import { formatCohort } from '@sopan/domain/people/cohorts';
import { type Membership, ROLE_LABELS } from '@sopan/domain/people/types';
import { formatList } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { Avatar } from '../Avatar';
import { ListRow, type ListRowProps } from '../ListRow';

function describePerson(person: Membership): string {
  const { role, rollNumber, batch, section, linkedStudents, email } = person;
  if (role === 'student') {
    return batch || section ? `${rollNumber} · ${formatCohort(person)}` : (rollNumber ?? '');
  }
  if (linkedStudents.length > 0) {
    return `Parent of ${formatList(
      linkedStudents.map(({ name }) => name),
      2,
    )}`;
  }
  return email ?? ROLE_LABELS[role];
}

export function PersonRow({
  person,
  ...rowProps
}: { person: Membership } & Partial<ListRowProps>): ReactElement {
  return (
    <ListRow
      title={person.name}
      subtitle={describePerson(person)}
      leading={<Avatar name={person.name} />}
      {...rowProps}
    />
  );
}
