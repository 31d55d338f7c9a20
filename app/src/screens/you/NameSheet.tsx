import { type ProfileInput, profileSchema } from '@sopan/domain/signIn/profile';
import type { ReactElement } from 'react';

import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { saveDisplayName } from '../../services/profile';

interface NameSheetProps {
  displayName: string;
  onClose: () => void;
}

export function NameSheet({ displayName, onClose }: NameSheetProps): ReactElement {
  const services = useServices();
  const { user, membership } = useSession();
  const form = useSubmitForm<ProfileInput>({
    schema: profileSchema,
    defaultValues: { displayName },
    onSubmit: (input) => saveDisplayName(services, user.id, input.displayName),
    onSuccess: onClose,
    successMessage: 'Name saved',
  });
  return (
    <FormSheet title="Your name" form={form} submitLabel="Save" onClose={onClose}>
      <TextField
        control={form.control}
        name="displayName"
        kind="name"
        label="Name"
        hint={`Your college's records keep the name ${membership.name}.`}
        autoComplete="name"
      />
    </FormSheet>
  );
}
