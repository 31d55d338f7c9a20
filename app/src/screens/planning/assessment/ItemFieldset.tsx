import { BLOOM_LABELS, BLOOM_LEVELS, type CourseOutcome } from '@sopan/domain/courses/types';
import type { ItemFields } from '@sopan/domain/planning/schemas';
import { xor } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Chip } from '../../../components/Chip';
import { ChipsField } from '../../../components/form/ChoiceFields';
import { FieldFrame } from '../../../components/form/FieldFrame';
import { NumberField } from '../../../components/form/NumberField';
import { TextField } from '../../../components/form/TextField';
import { type FieldProps, useFormField } from '../../../components/form/useFormField';
import { Row, Stack } from '../../../components/Stack';
import { spacing } from '../../../theme/tokens';

const BLOOM_OPTIONS = BLOOM_LEVELS.map((level) => ({
  value: level,
  label: `${level} ${BLOOM_LABELS[level]}`,
}));

interface ItemFieldsetProps<Values extends FieldValues> {
  control: Control<Values>;
  /** The path of the item within the form, with its final dot: "items.2.". */
  prefix?: string;
  outcomes: CourseOutcome[];
}

/** A tap replaces the CO, because a new row inherits one. "Several" makes taps add instead. */
function OutcomeField<Values extends FieldValues>({
  control,
  name,
  label,
  outcomes,
}: FieldProps<Values> & { outcomes: CourseOutcome[] }): ReactElement {
  const { value, onChange, errorMessage } = useFormField(control, name);
  const coIds: string[] = value ?? [];
  const [isMultiple, setIsMultiple] = useState(coIds.length > 1);
  const hint = isMultiple
    ? 'The marks are split equally among the outcomes you choose.'
    : outcomes.find(({ id }) => id === coIds[0])?.statement;

  function toggleMultiple(): void {
    if (isMultiple) onChange(coIds.slice(0, 1));
    setIsMultiple(!isMultiple);
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <Row wraps style={styles.chips}>
        {outcomes.map(({ id, code }) => (
          <Chip
            key={id}
            label={code}
            isSelected={coIds.includes(id)}
            onPress={() => onChange(isMultiple ? xor(coIds, [id]) : [id])}
          />
        ))}
        {outcomes.length > 1 && (
          <Chip label="Several" icon="layers" isSelected={isMultiple} onPress={toggleMultiple} />
        )}
      </Row>
    </FieldFrame>
  );
}

export function ItemFieldset<Values extends FieldValues>({
  control,
  prefix = '',
  outcomes,
}: ItemFieldsetProps<Values>): ReactElement {
  const getName = (fieldName: keyof ItemFields): Path<Values> =>
    `${prefix}${fieldName}` as Path<Values>;
  return (
    <>
      <Row align="flex-start" gap={spacing.md}>
        <Stack fills>
          <TextField control={control} name={getName('label')} label="Label" autoCorrect={false} />
        </Stack>
        <Stack fills>
          <NumberField control={control} name={getName('maxMarks')} label="Max marks" isDecimal />
        </Stack>
      </Row>
      <OutcomeField control={control} name={getName('coIds')} label="Outcome" outcomes={outcomes} />
      <ChipsField
        control={control}
        name={getName('bloomLevel')}
        label="Bloom level"
        options={BLOOM_OPTIONS}
      />
    </>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
