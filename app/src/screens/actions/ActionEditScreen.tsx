import { actionFieldsSchema } from '@sopan/domain/actions/commands';
import type { Action } from '@sopan/domain/actions/types';
import type { ReactElement } from 'react';

import { FormScreen } from '../../components/form/FormScreen';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { PendingState } from '../../components/ReadStates';
import { Screen } from '../../components/Screen';
import { useExecuteCommand } from '../../hooks/useCommand';
import { useCommandResult } from '../../hooks/useCommandResult';
import { useDocument } from '../../hooks/useRead';
import { useSession } from '../../hooks/useSession';
import { type RouteProps, useAppNavigation } from '../../navigation/types';
import { describeAction } from '../../services/actions';
import { type ActionFields, ActionFieldset } from './ActionFieldset';

function ActionEditForm({ action }: { action: Action }): ReactElement {
  const { id: actionId, subject, title, description, dueDate, owner } = action;
  const navigation = useAppNavigation();
  const updateAction = useExecuteCommand('updateAction');
  const draft = useCommandResult('getActionDraft', { subject, actionId });
  const form = useSubmitForm<ActionFields>({
    schema: actionFieldsSchema,
    defaultValues: { title, description, dueDate, ownerId: owner.id },
    onSubmit: (fields) => updateAction({ ...fields, actionId }),
    successMessage: 'Action saved',
    onSuccess: () => navigation.goBack(),
  });
  return (
    <FormScreen
      title="Edit action"
      subtitle={action.subjectLabel ?? undefined}
      form={form}
      submitLabel="Save"
    >
      <ActionFieldset form={form} draft={draft} />
    </FormScreen>
  );
}

export function ActionEditScreen({ route }: RouteProps<'ActionEdit'>): ReactElement {
  const { institutionId } = useSession();
  const action = useDocument(describeAction(institutionId, route.params.actionId));
  if (action.status === 'ready') return <ActionEditForm action={action.data} />;
  return (
    <Screen title="Edit action">
      <PendingState status={action.status} />
    </Screen>
  );
}
