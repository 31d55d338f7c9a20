import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextBox, type TextBoxProps } from '../TextBox';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useFormField } from './useFormField';

const KIND_PROPS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  email: { autoCapitalize: 'none', autoCorrect: false, inputMode: 'email' },
  multiline: { multiline: true },
} satisfies Record<string, TextBoxProps>;

interface TextFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Omit<TextBoxProps, 'value' | 'onChangeText' | 'ref'> {
  kind?: keyof typeof KIND_PROPS;
  /** Stores null instead of the empty string. */
  isNullable?: boolean;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  kind = 'text',
  isNullable,
  ...inputProps
}: TextFieldProps<Values>): ReactElement {
  const { ref, value, onChange, onBlur, errorMessage } = useFormField(control, name);
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <TextBox
        ref={ref}
        aria-label={label}
        value={value ?? ''}
        onChangeText={(text) => onChange(isNullable && text === '' ? null : text)}
        onBlur={onBlur}
        isInvalid={errorMessage !== undefined}
        {...KIND_PROPS[kind]}
        {...inputProps}
      />
    </FieldFrame>
  );
}
