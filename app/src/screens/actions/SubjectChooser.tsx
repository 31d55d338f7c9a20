import type { ActionSubject } from '@sopan/domain/actions/subjects';
import type { Membership } from '@sopan/domain/people/types';
import type { ReactElement } from 'react';

import { OptionSheet } from '../../components/OptionSheet';
import { PersonPicker } from '../../components/people/PersonPicker';
import { useQuery } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { describeMentees } from '../../services/memberships';

interface SubjectChooserProps {
  termId: string;
  onSelect: (subject: ActionSubject) => void;
  onClose: () => void;
}

export function buildPersonSubject(
  { id, role }: Pick<Membership, 'id' | 'role'>,
  termId: string,
): ActionSubject {
  return role === 'student'
    ? { kind: 'student', studentId: id, termId, courseId: null }
    : { kind: 'faculty', facultyId: id, termId };
}

function MenteeChooser({ termId, onSelect, onClose }: SubjectChooserProps): ReactElement {
  const { institutionId, membership } = useSession();
  const { data: mentees = [] } = useQuery(describeMentees(institutionId, membership.id));
  const options = [
    { value: membership.id, label: 'My own teaching' },
    ...mentees.map(({ id, name, rollNumber }) => ({
      value: id,
      label: name,
      description: rollNumber ?? undefined,
    })),
  ];
  return (
    <OptionSheet
      title="About"
      options={options}
      selectedValues={[]}
      onSelect={(id) =>
        onSelect(
          buildPersonSubject({ id, role: id === membership.id ? 'faculty' : 'student' }, termId),
        )
      }
      onClose={onClose}
    />
  );
}

/** An admin chooses any student or faculty member; faculty choose a mentee or themselves. */
export function SubjectChooser(props: SubjectChooserProps): ReactElement {
  const { role } = useSession();
  if (role !== 'admin') return <MenteeChooser {...props} />;
  return (
    <PersonPicker
      title="About"
      subtitle="For a CO or a PO, start from its dashboard"
      roles={['student', 'faculty']}
      onSelect={(person) => props.onSelect(buildPersonSubject(person, props.termId))}
      onClose={props.onClose}
    />
  );
}
