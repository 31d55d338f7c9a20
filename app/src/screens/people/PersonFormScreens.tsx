import type { PersonInput } from '@sopan/domain/people/schemas';
import { type Membership, type Role, ROLE_LABELS } from '@sopan/domain/people/types';
import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { Banner } from '../../components/Banner';
import { ChipsField } from '../../components/form/ChoiceFields';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { useConfirm } from '../../components/OverlayProvider';
import { PersonField } from '../../components/people/PersonPicker';
import { PendingState } from '../../components/ReadStates';
import { Screen } from '../../components/Screen';
import { useDocument } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { type RouteProps, useAppNavigation } from '../../navigation/types';
import { describeMembership } from '../../services/memberships';
import { PlacementFields } from './PlacementFields';
import { ROLE_OPTIONS } from './roleOptions';

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  student: 'Sees their own marks, attendance and dues.',
  faculty: 'Plans their courses, and enters marks and attendance.',
  parent: "Sees their linked children's results and dues.",
  admin: 'Sees and changes everything, including fees and people.',
};

function PersonFields<Values extends PersonInput>(props: {
  control: Control<Values>;
}): ReactElement {
  // `Control` is invariant, although only the fields of `PersonInput` are used.
  const control = props.control as unknown as Control<PersonInput>;
  const isStudent = useWatch({ control, name: 'role' }) === 'student';
  return (
    <>
      <TextField control={control} name="name" label="Name" kind="name" />
      {isStudent && (
        <TextField control={control} name="rollNumber" label="Roll number" kind="code" />
      )}
      <TextField
        control={control}
        name="email"
        label="E-mail"
        kind="email"
        hint={isStudent ? 'Needed only to sign in. You can add it later.' : 'They sign in with it.'}
      />
      {isStudent && (
        <>
          <PlacementFields control={control} />
          <PersonField
            control={control}
            name="mentorId"
            label="Mentor"
            roles={['faculty']}
            placeholder="No mentor"
            clearLabel="No mentor"
          />
        </>
      )}
    </>
  );
}

export function InvitePersonScreen({
  route,
  navigation,
}: RouteProps<'InvitePerson'>): ReactElement {
  const { role: initialRole = 'student', childId = null } = route.params ?? {};
  const form = useCommandForm('invitePerson', {
    defaultValues: {
      role: initialRole,
      name: '',
      email: '',
      rollNumber: '',
      programmeId: null,
      batch: null,
      section: null,
      mentorId: null,
      childId,
    },
    successMessage: 'Person added',
    onSuccess: ({ membershipId }) =>
      childId ? navigation.goBack() : navigation.replace('PersonDetail', { membershipId }),
  });
  const { control } = form;
  const [role, email] = useWatch({ control, name: ['role', 'email'] });
  return (
    <FormScreen
      title="Invite a person"
      form={form}
      submitLabel={role === 'student' && !email ? 'Add student' : 'Send invitation'}
    >
      <ChipsField control={control} name="role" label="Role" options={ROLE_OPTIONS} />
      <Banner tone={role === 'admin' ? 'warning' : 'primary'} message={ROLE_DESCRIPTIONS[role]} />
      <PersonFields control={control} />
      {role === 'parent' && (
        <PersonField
          control={control}
          name="childId"
          label="Child"
          roles={['student']}
          hint="You can link more children afterwards."
          clearLabel="Link later"
        />
      )}
    </FormScreen>
  );
}

function EditPersonForm({ person }: { person: Membership }): ReactElement {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const form = useCommandForm('updatePerson', {
    defaultValues: {
      ...pick(person, ['role', 'name', 'rollNumber', 'programmeId', 'batch', 'section']),
      membershipId: person.id,
      email: person.email ?? '',
      mentorId: person.mentor?.id ?? null,
    },
    shouldSubmit: ({ email }) =>
      person.status !== 'active' ||
      email === person.email ||
      confirm({
        title: 'Change the e-mail?',
        message: `${person.email} loses access at once${email ? `, and ${email} gets it` : ''}. All records stay with ${person.name}.`,
        confirmLabel: 'Change e-mail',
      }),
    successMessage: 'Details saved',
    onSuccess: () => navigation.goBack(),
  });
  return (
    <FormScreen
      title="Edit details"
      subtitle={`${person.name} · ${ROLE_LABELS[person.role]}`}
      form={form}
      submitLabel="Save"
    >
      <PersonFields control={form.control} />
    </FormScreen>
  );
}

export function EditPersonScreen({ route }: RouteProps<'EditPerson'>): ReactElement {
  const { institutionId } = useSession();
  const person = useDocument(describeMembership(institutionId, route.params.membershipId));
  if (person.status === 'ready') return <EditPersonForm person={person.data} />;
  return (
    <Screen title="Edit details">
      <PendingState status={person.status} />
    </Screen>
  );
}
