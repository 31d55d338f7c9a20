import type { Membership } from '@sopan/domain/people/types';
import { compact } from 'es-toolkit';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { useConfirm } from '../../components/OverlayProvider';
import { PersonPicker } from '../../components/people/PersonPicker';
import { PersonRow } from '../../components/people/PersonRow';
import { Loaded } from '../../components/ReadStates';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useCommand } from '../../hooks/useCommand';
import { useReads } from '../../hooks/useRead';
import { useAppNavigation } from '../../navigation/types';
import { describeMembership } from '../../services/memberships';
import { MemberStatusBadge } from './MemberStatusBadge';

/** A student's parents, or a parent's children. */
export function FamilyLinks({ person }: { person: Membership }): ReactElement {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const link = useCommand('linkParent', { successMessage: 'Parent linked' });
  const unlink = useCommand('unlinkParent', { successMessage: 'Parent unlinked' });
  const [isPicking, setIsPicking] = useState(false);
  const isStudent = person.role === 'student';
  const relativeIds = isStudent ? person.parentIds : person.linkedStudents.map(({ id }) => id);
  const relatives = useReads(relativeIds.map((id) => describeMembership(person.institutionId, id)));
  const linkLabel = isStudent ? 'Link a parent' : 'Link a child';

  function getPair(relative: Membership): [student: Membership, parent: Membership] {
    return isStudent ? [person, relative] : [relative, person];
  }

  async function linkRelative(relative: Membership): Promise<void> {
    const [student, parent] = getPair(relative);
    const isConfirmed = await confirm({
      title: `Link ${parent.name}?`,
      message: `They will see the marks, attendance and dues of ${student.name}.`,
      confirmLabel: 'Link parent',
    });
    if (isConfirmed) await link.execute({ studentId: student.id, parentId: parent.id });
  }

  async function unlinkRelative(relative: Membership): Promise<void> {
    const [student, parent] = getPair(relative);
    const isConfirmed = await confirm({
      title: `Unlink ${parent.name}?`,
      message: `They will stop seeing the records of ${student.name}.`,
      confirmLabel: 'Unlink',
      isDestructive: true,
    });
    if (isConfirmed) await unlink.execute({ studentId: student.id, parentId: parent.id });
  }

  function inviteParent(): void {
    setIsPicking(false);
    navigation.navigate('InvitePerson', { role: 'parent', childId: person.id });
  }

  return (
    <>
      <SectionHeader
        title={isStudent ? 'Parents' : 'Children'}
        action={
          person.status === 'removed'
            ? undefined
            : { label: linkLabel, icon: 'link', onPress: () => setIsPicking(true) }
        }
      />
      <Loaded result={relatives} isCompact>
        {(members) =>
          members.length === 0 ? (
            <EmptyState
              isCompact
              icon="people"
              title="Nobody is linked"
              message="A linked parent sees the student's results, eligibility and dues."
            />
          ) : (
            <RowGroup>
              {compact(members).map((relative) => (
                <PersonRow
                  key={relative.id}
                  person={relative}
                  {...(isStudent && { subtitle: relative.email })}
                  onPress={() => navigation.push('PersonDetail', { membershipId: relative.id })}
                  control={
                    <IconButton
                      icon="unlink"
                      tone="neutral"
                      label={`Unlink ${relative.name}`}
                      onPress={() => void unlinkRelative(relative)}
                    />
                  }
                >
                  {relative.status !== 'active' && <MemberStatusBadge person={relative} />}
                </PersonRow>
              ))}
            </RowGroup>
          )
        }
      </Loaded>
      {isPicking && (
        <PersonPicker
          title={linkLabel}
          roles={[isStudent ? 'parent' : 'student']}
          onSelect={(relative) => void linkRelative(relative)}
          onClose={() => setIsPicking(false)}
          footer={
            isStudent && (
              <Button label="Invite a new parent" icon="person-add" onPress={inviteParent} />
            )
          }
        />
      )}
    </>
  );
}
