import { formatCohort } from '@sopan/domain/people/cohorts';
import { type Membership, ROLE_LABELS } from '@sopan/domain/people/types';
import { formatCount } from '@sopan/domain/text';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { KeyValueRow, ListRow } from '../../components/ListRow';
import { useConfirm } from '../../components/OverlayProvider';
import { Loaded } from '../../components/ReadStates';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCommand } from '../../hooks/useCommand';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useDocument, useOptionalDocument } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { type RouteProps, useAppNavigation } from '../../navigation/types';
import { describeMembership } from '../../services/memberships';
import { describeProgramme } from '../../services/programmes';
import { spacing } from '../../theme/tokens';
import { FamilyLinks } from './FamilyLinks';
import { MemberStatusBadge } from './MemberStatusBadge';

interface PersonProps {
  person: Membership;
}

function InvitationBanner({ person }: PersonProps): ReactElement | null {
  const send = useCommand('sendInvitation', { successMessage: 'Sending the invitation' });
  const { id, status, email, invitationStatus } = person;
  const hasFailed = invitationStatus === 'failed';
  if (email === null || (status !== 'invited' && !hasFailed)) return null;
  const messages = {
    none: 'No invitation was sent. They can already sign in with their e-mail.',
    pending: 'The invitation is on its way.',
    sent: 'The invitation was sent. They have not signed in yet.',
    failed: 'The invitation was not delivered. Check the address, then resend it.',
  };
  return (
    <Banner
      tone={hasFailed ? 'danger' : 'primary'}
      icon={hasFailed ? 'mail-unread' : 'mail'}
      message={messages[invitationStatus ?? 'none']}
      action={{
        label: invitationStatus === null ? 'Send' : 'Resend',
        isLoading: send.isPending,
        onPress: () => void send.execute({ membershipId: id }),
      }}
    />
  );
}

function PersonFacts({ person }: PersonProps): ReactElement {
  const { institutionId, role, email, programmeId, batch, section, mentor, menteeIds } = person;
  const { data: programme } = useOptionalDocument(
    programmeId === null ? null : describeProgramme(institutionId, programmeId),
  );
  return (
    <RowGroup>
      <KeyValueRow label="E-mail" value={email ?? 'Not added yet'} />
      {programme && <KeyValueRow label="Programme" value={programme.name} />}
      {(batch || section) && <KeyValueRow label="Class" value={formatCohort(person)} />}
      {role === 'student' && <KeyValueRow label="Mentor" value={mentor?.name ?? 'None yet'} />}
      {role === 'faculty' && (
        <KeyValueRow label="Mentor of" value={formatCount(menteeIds.length, 'student')} />
      )}
    </RowGroup>
  );
}

function RecordLinks({ person: { id, role, name } }: PersonProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { isModuleEnabled } = useSession();
  const isStudent = role === 'student';
  const hasLeave = isModuleEnabled('leave') && (isStudent || role === 'faculty');
  if (!isStudent && !hasLeave) return null;
  return (
    <>
      <SectionHeader title="Records" />
      <RowGroup>
        {isStudent && (
          <ListRow
            icon="stats-chart"
            title="Performance"
            onPress={() => navigation.navigate('StudentProfile', { studentId: id })}
          />
        )}
        {isStudent && isModuleEnabled('fees') && (
          <ListRow
            icon="wallet"
            tone="success"
            title="Fees"
            onPress={() => navigation.navigate('StudentFees', { studentId: id })}
          />
        )}
        {hasLeave && (
          <ListRow
            icon="calendar"
            tone="warning"
            title="Leave"
            onPress={() => navigation.navigate('LeaveRequests', { applicant: { id, name } })}
          />
        )}
      </RowGroup>
    </>
  );
}

function RemoveButton({ person }: PersonProps): ReactElement {
  const confirm = useConfirm();
  const preview = useCommand('previewRemoval', { showsFailureToast: false });
  const remove = useCommand('removePerson', { successMessage: `${person.name} was removed` });
  const input = { membershipId: person.id };

  async function removePerson(): Promise<void> {
    const outcome = await preview.execute(input);
    if (!outcome.isOk) return;
    const isConfirmed = await confirm({
      title: `Remove ${person.name}?`,
      message: outcome.result.consequences.join('\n\n'),
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await remove.execute(input);
  }

  return (
    <>
      {preview.failure && <Banner tone="danger" message={preview.failure.message} />}
      <Button
        label="Remove from college"
        icon="person-remove"
        variant="dangerTinted"
        isLoading={preview.isPending || remove.isPending}
        onPress={() => void removePerson()}
      />
    </>
  );
}

function RemovedBanner({ person }: PersonProps): ReactElement {
  const restore = useCommand('restorePerson', { successMessage: `${person.name} was restored` });
  return (
    <Banner
      tone="warning"
      message="This person has no access. Their records are kept."
      action={{
        label: 'Restore',
        isLoading: restore.isPending,
        onPress: () => void restore.execute({ membershipId: person.id }),
      }}
    />
  );
}

function PersonContent({ person }: PersonProps): ReactElement {
  const { name, role, rollNumber, status } = person;
  const isNarrow = useIsNarrow();
  return (
    <>
      <HeroCard>
        <Row gap={spacing.lg}>
          {!isNarrow && <Avatar name={name} size={60} />}
          <Stack fills gap={spacing.xs}>
            <Text variant="section">{name}</Text>
            <Text variant="secondary">{compact([ROLE_LABELS[role], rollNumber]).join(' · ')}</Text>
            <MemberStatusBadge person={person} />
          </Stack>
        </Row>
      </HeroCard>
      {status === 'removed' ? (
        <RemovedBanner person={person} />
      ) : (
        <InvitationBanner person={person} />
      )}
      <PersonFacts person={person} />
      {(role === 'student' || role === 'parent') && <FamilyLinks person={person} />}
      <RecordLinks person={person} />
      {status !== 'removed' && <RemoveButton person={person} />}
    </>
  );
}

export function PersonDetailScreen({
  route,
  navigation,
}: RouteProps<'PersonDetail'>): ReactElement {
  const { membershipId } = route.params;
  const person = useDocument(describeMembership(useSession().institutionId, membershipId));
  const isEditable = person.data !== undefined && person.data.status !== 'removed';
  return (
    <Screen
      title={person.data ? ROLE_LABELS[person.data.role] : 'Person'}
      actions={
        isEditable && (
          <IconButton
            icon="create-outline"
            label="Edit details"
            onPress={() => navigation.navigate('EditPerson', { membershipId })}
          />
        )
      }
    >
      <Loaded result={person}>{(data) => <PersonContent person={data} />}</Loaded>
    </Screen>
  );
}
