import { getPercentage } from '@sopan/domain/numbers';
import type { Role } from '@sopan/domain/people/types';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import type { Option } from '../../components/Chip';
import { ListScreen } from '../../components/List';
import { Metric } from '../../components/Metric';
import { PersonRow } from '../../components/people/PersonRow';
import { ProgressBar } from '../../components/ProgressBar';
import { SearchField } from '../../components/SearchField';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { UnderlineTabs } from '../../components/UnderlineTabs';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useCount, usePagedQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import type { RouteProps } from '../../navigation/types';
import {
  describeDirectory,
  describeMemberCount,
  type DirectoryFilter,
} from '../../services/memberships';
import { DirectoryFilters } from './DirectoryFilters';
import { FailedInvitationsBanner } from './FailedInvitations';
import { MemberStatusBadge } from './MemberStatusBadge';

const ROLE_TABS: Option<Role>[] = [
  { value: 'student', label: 'Students' },
  { value: 'faculty', label: 'Faculty' },
  { value: 'parent', label: 'Parents' },
  { value: 'admin', label: 'Management' },
];

const ROLE_NOUNS: Record<Role, [singular: string, plural: string]> = {
  student: ['student', 'students'],
  faculty: ['faculty member', 'faculty members'],
  parent: ['parent', 'parents'],
  admin: ['admin', 'admins'],
};

function SignInSummary({
  filter,
  role,
}: {
  filter: DirectoryFilter;
  role: Role;
}): ReactElement | null {
  const { institutionId } = useSession();
  const { data: totalCount } = useCount(describeMemberCount(institutionId, filter));
  const { data: waitingCount } = useCount(
    describeMemberCount(institutionId, { ...filter, view: 'notSignedIn' }),
  );
  if (!totalCount || waitingCount === undefined) return null;
  const signedInCount = totalCount - waitingCount;
  return (
    <HeroCard>
      <Metric value={String(totalCount)} suffix={ROLE_NOUNS[role][totalCount === 1 ? 0 : 1]} />
      <ProgressBar
        valuePct={getPercentage(signedInCount, totalCount)}
        accessibilityLabel="Signed in"
      />
      <Text variant="secondary">
        {waitingCount === 0
          ? 'All signed in'
          : `${signedInCount} signed in · ${waitingCount} not yet`}
      </Text>
    </HeroCard>
  );
}

export function PeopleScreen({ route, navigation }: RouteProps<'People'>): ReactElement {
  const { institutionId } = useSession();
  const [filter, setFilter] = useState<DirectoryFilter>({
    roles: [route.params?.role ?? 'student'],
  });
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText).trim();
  const people = usePagedQuery(describeDirectory(institutionId, { ...filter, searchText }));
  const [role = 'student'] = filter.roles;
  const showsEveryone = searchText === '' && (filter.view ?? 'current') === 'current';

  return (
    <ListScreen
      title="People"
      toolbar={
        <SearchField
          value={typedText}
          onChangeText={setTypedText}
          placeholder={role === 'student' ? 'Name or roll number' : 'Search name'}
        />
      }
      tabs={
        <UnderlineTabs
          options={ROLE_TABS}
          value={role}
          onChange={(selectedRole) => setFilter({ roles: [selectedRole], view: filter.view })}
        />
      }
      header={
        <>
          <FailedInvitationsBanner />
          <DirectoryFilters filter={filter} onChange={setFilter} />
          {showsEveryone && <SignInSummary filter={filter} role={role} />}
        </>
      }
      result={people}
      getKey={({ id }) => id}
      renderItem={(person) => (
        <PersonRow
          person={person}
          onPress={() => navigation.navigate('PersonDetail', { membershipId: person.id })}
        >
          {person.status !== 'active' && <MemberStatusBadge person={person} />}
        </PersonRow>
      )}
      empty={
        showsEveryone && !filter.programmeId
          ? {
              icon: 'people',
              title: `No ${ROLE_NOUNS[role][1]} yet`,
              message: 'Import a list from a CSV or Excel file, or invite people one at a time.',
            }
          : { icon: 'search', title: 'Nobody found', message: 'Try another search, tab or filter.' }
      }
      footer={
        <Row>
          <Stack fills>
            <Button
              label="Import"
              icon="document-text"
              variant="tinted"
              onPress={() => navigation.navigate('RosterImport')}
            />
          </Stack>
          <Stack fills>
            <Button
              label="Invite"
              icon="person-add"
              onPress={() => navigation.navigate('InvitePerson', { role })}
            />
          </Stack>
        </Row>
      }
    />
  );
}
