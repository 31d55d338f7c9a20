import { ROLE_LABELS } from '@sopan/domain/people/types';
import { type ReactElement, useState } from 'react';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useOptionalDocument } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { FeatureRows } from '../../navigation/FeatureRows';
import { describeProfile } from '../../services/profile';
import { spacing } from '../../theme/tokens';
import { MembershipRows } from '../signIn/MembershipRows';
import { SignOutButton } from '../signIn/SignOutButton';
import { NameSheet } from './NameSheet';

export function YouScreen(): ReactElement {
  const { user, membership, memberships, institution, role } = useSession();
  const profile = useOptionalDocument(describeProfile(user.id));
  const [isEditingName, setIsEditingName] = useState(false);
  const displayName = profile.data?.displayName || membership.name;
  const otherMemberships = memberships.filter(({ id }) => id !== membership.id);
  return (
    <Screen title="You">
      <HeroCard>
        <Row gap={spacing.md}>
          <Avatar name={displayName} size={56} />
          <Stack fills gap={2}>
            <Text variant="section">{displayName}</Text>
            <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
              {user.email}
            </Text>
          </Stack>
          <IconButton icon="pencil" label="Edit your name" onPress={() => setIsEditingName(true)} />
        </Row>
        <Row wraps>
          <Badge label={ROLE_LABELS[role]} />
          {membership.rollNumber !== null && <Badge label={membership.rollNumber} />}
          <Badge label={institution.name} icon="business" />
        </Row>
      </HeroCard>
      {otherMemberships.length > 0 && (
        <>
          <SectionHeader title="Switch role" />
          <MembershipRows memberships={otherMemberships} />
        </>
      )}
      <FeatureRows slotName="youRows" />
      <SignOutButton />
      {isEditingName && (
        <NameSheet displayName={displayName} onClose={() => setIsEditingName(false)} />
      )}
    </Screen>
  );
}
