import { actionFieldsSchema } from '@sopan/domain/actions/commands';
import { formatFigure } from '@sopan/domain/actions/figures';
import type { ActionSubject } from '@sopan/domain/actions/subjects';
import type { CommandResult } from '@sopan/domain/commands/commandTable';
import { addCalendarDays } from '@sopan/domain/dates';
import { type ReactElement, useState } from 'react';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { useSubmitForm } from '../../components/form/useSubmitForm';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/OverlayProvider';
import { Row } from '../../components/Stack';
import { useExecuteCommand } from '../../hooks/useCommand';
import { useCommandResult } from '../../hooks/useCommandResult';
import { type Session, useSession } from '../../hooks/useSession';
import type { RouteProps } from '../../navigation/types';
import { type ActionFields, ActionFieldset } from './ActionFieldset';
import { SUBJECT_APPEARANCES } from './subjectAppearance';
import { buildPersonSubject, SubjectChooser } from './SubjectChooser';

const DEFAULT_DURATION_DAYS = 14;

function getDefaultSubject({ membership, currentTerm }: Session): ActionSubject {
  const isAboutSelf = membership.role === 'student' && currentTerm !== null;
  return isAboutSelf ? buildPersonSubject(membership, currentTerm.id) : { kind: 'none' };
}

export function ActionFormScreen({ route, navigation }: RouteProps<'ActionForm'>): ReactElement {
  const {
    title = '',
    description = '',
    ownerId = '',
    source = null,
    ...prefill
  } = route.params ?? {};
  const session = useSession();
  const { role, currentTerm, today } = session;
  const showToast = useToast();
  const createAction = useExecuteCommand('createAction');
  const [subject, setSubject] = useState(prefill.subject ?? getDefaultSubject(session));
  const [isChoosingSubject, setIsChoosingSubject] = useState(false);
  const draft = useCommandResult('getActionDraft', { subject, actionId: null });
  const form = useSubmitForm<ActionFields, CommandResult<'createAction'>>({
    schema: actionFieldsSchema,
    defaultValues: {
      title,
      description,
      ownerId,
      dueDate: addCalendarDays(today, DEFAULT_DURATION_DAYS),
    },
    onSubmit: (fields) => createAction({ ...fields, subject, source }),
    onSuccess: ({ actionId, isNew }) => {
      showToast(isNew ? 'Action created' : 'This already has an action');
      navigation.replace('ActionDetail', { actionId });
    },
  });

  const canChooseSubject = !prefill.subject && role !== 'student' && currentTerm !== null;
  const { subjectLabel, figure } = draft.data ?? { subjectLabel: null, figure: null };
  const { icon, audience } = SUBJECT_APPEARANCES[subject.kind];

  function changeSubject(nextSubject: ActionSubject): void {
    form.setValue('ownerId', '');
    setSubject(nextSubject);
  }

  return (
    <FormScreen title="New action" form={form} submitLabel="Create action">
      {(canChooseSubject || subjectLabel !== null) && (
        <Card onPress={canChooseSubject ? () => setIsChoosingSubject(true) : undefined}>
          <ListRow
            icon={icon}
            tone="primary"
            title={subjectLabel ?? 'Choose who it is about'}
            subtitle={audience}
            hasChevron={canChooseSubject}
          >
            {figure && figure.value !== null && (
              <Row>
                <Badge tone="neutral" label={`${figure.label} today: ${formatFigure(figure)}`} />
              </Row>
            )}
          </ListRow>
        </Card>
      )}
      <ActionFieldset form={form} draft={draft} />
      {isChoosingSubject && currentTerm && (
        <SubjectChooser
          termId={currentTerm.id}
          onSelect={changeSubject}
          onClose={() => setIsChoosingSubject(false)}
        />
      )}
    </FormScreen>
  );
}
