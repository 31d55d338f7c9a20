import { MAX_FORM_ITEM_COUNT, MIN_FORM_ITEM_COUNT } from '@sopan/domain/feedback/commands';
import { DEFAULT_FORM_ITEMS } from '@sopan/domain/feedback/defaultForms';
import type { FeedbackFormKind, FeedbackItem } from '@sopan/domain/feedback/types';
import { pick } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useCommandForm } from '../../components/form/useCommandForm';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { OverflowMenu } from '../../components/OverflowMenu';
import { PendingState } from '../../components/ReadStates';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { useFormItems } from '../../hooks/useFeedback';
import { type RouteProps, useAppNavigation } from '../../navigation/types';

const FORM_TITLES: Record<FeedbackFormKind, string> = {
  course: 'Course feedback form',
  skills: 'Skills rubric',
};

function getWording(item: FeedbackItem): Omit<FeedbackItem, 'id'> {
  return pick(item, ['label', 'statement']);
}

interface FormEditorProps {
  kind: FeedbackFormKind;
  items: FeedbackItem[];
}

function FormEditor({ kind, items }: FormEditorProps): ReactElement {
  const navigation = useAppNavigation();
  const form = useCommandForm('saveFeedbackForm', {
    defaultValues: { kind, items: items.map(getWording) },
    successMessage: 'Form saved',
    onSuccess: () => navigation.goBack(),
  });
  const { control } = form;
  const { fields, append, remove, move, replace } = useFieldArray({ control, name: 'items' });

  return (
    <FormScreen
      title={FORM_TITLES[kind]}
      subtitle={`${fields.length} items, each rated from 1 to 5`}
      form={form}
      submitLabel="Save form"
      actions={
        <OverflowMenu
          items={[
            {
              label: 'Use the standard items',
              description: 'Replaces the items below. Nothing changes until you save.',
              icon: 'refresh',
              onPress: () => replace(DEFAULT_FORM_ITEMS[kind].map(getWording)),
            },
          ]}
        />
      }
    >
      <Banner message="A reworded item starts afresh. Earlier ratings stay with the wording that people saw." />
      {fields.map((field, index) => (
        <Card key={field.id}>
          <Row justify="space-between">
            <IconTile text={String(index + 1)} size={32} />
            <Row gap={0}>
              <IconButton
                icon="arrow-up"
                label={`Move item ${index + 1} up`}
                isDisabled={index === 0}
                onPress={() => move(index, index - 1)}
              />
              <IconButton
                icon="trash-outline"
                label={`Remove item ${index + 1}`}
                tone="danger"
                isDisabled={fields.length <= MIN_FORM_ITEM_COUNT}
                onPress={() => remove(index)}
              />
            </Row>
          </Row>
          <TextField
            control={control}
            name={`items.${index}.label`}
            label="Short name"
            aria-label={`Short name of item ${index + 1}`}
          />
          <TextField
            control={control}
            name={`items.${index}.statement`}
            label="Statement"
            aria-label={`Statement of item ${index + 1}`}
            kind="multiline"
          />
        </Card>
      ))}
      {fields.length < MAX_FORM_ITEM_COUNT && (
        <Button
          label="Add an item"
          variant="tinted"
          icon="add"
          onPress={() => append({ label: '', statement: '' })}
        />
      )}
    </FormScreen>
  );
}

export function FeedbackFormEditorScreen({
  route,
}: RouteProps<'FeedbackFormEditor'>): ReactElement {
  const { kind } = route.params;
  const result = useFormItems(kind);
  if (result.status === 'ready') return <FormEditor kind={kind} items={result.data} />;
  return (
    <Screen title={FORM_TITLES[kind]}>
      <PendingState status={result.status} />
    </Screen>
  );
}
