import { type MembershipSummary, type Role, ROLE_LABELS, ROLES } from '@sopan/domain/people/types';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';

import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useDocument } from '../../hooks/useRead';
import { describeInstitution } from '../../services/session';
import { selectMembership } from '../../store/sessionSlice';
import { useAppDispatch } from '../../store/store';

const ROLE_ICONS: Record<Role, IconName> = {
  admin: 'business',
  faculty: 'easel',
  student: 'school',
  parent: 'people',
};

function MembershipRow({ membership }: { membership: MembershipSummary }): ReactElement {
  const dispatch = useAppDispatch();
  const institution = useDocument(describeInstitution(membership.institutionId));
  return (
    <ListRow
      icon={ROLE_ICONS[membership.role]}
      title={ROLE_LABELS[membership.role]}
      subtitle={institution.data?.name ?? membership.name}
      onPress={() => dispatch(selectMembership(membership))}
    />
  );
}

/** Each row switches to its membership. */
export function MembershipRows({
  memberships,
}: {
  memberships: MembershipSummary[];
}): ReactElement {
  const sortedMemberships = sortBy(memberships, [
    'institutionId',
    ({ role }) => ROLES.indexOf(role),
  ]);
  return (
    <RowGroup>
      {sortedMemberships.map((membership) => (
        <MembershipRow key={membership.id} membership={membership} />
      ))}
    </RowGroup>
  );
}
