import type { FigureField, FigureValues } from '@sopan/domain/ranking/types';
import { compact } from 'es-toolkit';
import { Fragment, type ReactElement } from 'react';
import { type Control, type Path, useController } from 'react-hook-form';

import { Button } from '../../components/Button';
import { ChipsField, SelectField } from '../../components/form/ChoiceFields';
import { DateField } from '../../components/form/DateField';
import { AmountField, NumberField } from '../../components/form/NumberField';
import { TextField } from '../../components/form/TextField';
import type { FieldProps } from '../../components/form/useFormField';
import { SectionHeader } from '../../components/SectionHeader';

const MAX_CHIP_COUNT = 4;

interface FigureInputProps<Values extends { values: FigureValues }> extends FieldProps<Values> {
  field: FigureField;
}

function ClearableDateField<Values extends { values: FigureValues }>(
  props: FieldProps<Values>,
): ReactElement {
  const { value, onChange } = useController(props).field;
  const clearLabel = `Clear the ${props.label.toLowerCase()}`;
  return (
    <>
      <DateField {...props} />
      {value ? <Button label={clearLabel} variant="link" onPress={() => onChange(null)} /> : null}
    </>
  );
}

function FigureInput<Values extends { values: FigureValues }>({
  field,
  ...props
}: FigureInputProps<Values>): ReactElement {
  switch (field.kind) {
    case 'count':
    case 'decimal':
      return <NumberField {...props} isDecimal={field.kind === 'decimal'} />;
    case 'amount':
      return <AmountField {...props} />;
    case 'text':
      return <TextField {...props} kind="name" />;
    case 'date':
      return field.isOptional ? <ClearableDateField {...props} /> : <DateField {...props} />;
    case 'choice': {
      const ChoiceField = field.options.length > MAX_CHIP_COUNT ? SelectField : ChipsField;
      return <ChoiceField {...props} options={field.options} />;
    }
  }
}

interface FigureFieldsProps<Values extends { values: FigureValues }> {
  control: Control<Values>;
  fields: FigureField[];
  prefilledIds?: string[];
}

/** The inputs of any table, from its description. They edit the form's `values`. */
export function FigureFields<Values extends { values: FigureValues }>({
  control,
  fields,
  prefilledIds = [],
}: FigureFieldsProps<Values>): ReactElement[] {
  return fields.map((field, index) => {
    const { id, label, group, hint, isOptional } = field;
    const hints = [isOptional && 'Optional.', prefilledIds.includes(id) && 'Prefilled.', hint];
    return (
      <Fragment key={id}>
        {group && group !== fields[index - 1]?.group && <SectionHeader title={group} />}
        <FigureInput
          control={control}
          field={field}
          name={`values.${id}` as Path<Values>}
          label={label}
          hint={compact(hints).join(' ') || undefined}
        />
      </Fragment>
    );
  });
}
