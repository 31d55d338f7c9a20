import { formatList } from '@sopan/domain/text';
import { xor } from 'es-toolkit';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Chip, ChipGroup, type Option, type OptionValue } from '../Chip';
import { ListRow } from '../ListRow';
import { OptionSheet } from '../OptionSheet';
import { Row } from '../Stack';
import { Switch } from '../Switch';
import { FieldError, FieldFrame } from './FieldFrame';
import { PickerBox } from './PickerBox';
import { type FieldProps, useFormField } from './useFormField';

interface ChoiceFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option<OptionValue>[];
  /** The value is an array. */
  isMultiple?: boolean;
}

/** For up to about six short options. */
export function ChipsField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
  isMultiple,
}: ChoiceFieldProps<Values>): ReactElement {
  const { value, onChange, errorMessage } = useFormField(control, name);
  const selectedValues: OptionValue[] = isMultiple ? (value ?? []) : [];
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      {isMultiple ? (
        <Row wraps style={{ rowGap: 0 }}>
          {options.map((option) => (
            <Chip
              key={String(option.value)}
              label={option.label}
              isSelected={selectedValues.includes(option.value)}
              onPress={() => onChange(xor(selectedValues, [option.value]))}
            />
          ))}
        </Row>
      ) : (
        <ChipGroup options={options} value={value} onChange={onChange} />
      )}
    </FieldFrame>
  );
}

interface SelectFieldProps<Values extends FieldValues> extends ChoiceFieldProps<Values> {
  placeholder?: string;
  /** Says what to do when there are no options. */
  emptyMessage?: string;
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  placeholder,
  ...sheetProps
}: SelectFieldProps<Values>): ReactElement {
  const { options, isMultiple } = sheetProps;
  const { value, onChange, errorMessage } = useFormField(control, name);
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues: OptionValue[] = isMultiple ? (value ?? []) : [value];
  const selectedOptions = options.filter((option) => selectedValues.includes(option.value));
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <PickerBox
        label={label}
        valueText={formatList(selectedOptions.map((option) => option.label))}
        placeholder={placeholder}
        isInvalid={errorMessage !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          {...sheetProps}
          title={label}
          selectedValues={selectedValues}
          onSelect={(selected) => onChange(isMultiple ? xor(selectedValues, [selected]) : selected)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values>): ReactElement {
  const { value, onChange, errorMessage } = useFormField(control, name);
  return (
    <ListRow
      title={label}
      subtitle={hint}
      trailing={<Switch label={label} value={Boolean(value)} onChange={onChange} />}
    >
      {errorMessage && <FieldError message={errorMessage} />}
    </ListRow>
  );
}
