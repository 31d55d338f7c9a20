import { formatAmount, parseRupees } from '@sopan/domain/fees/money';
import { parseMarks } from '@sopan/domain/numbers';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { Text } from '../Text';
import { TextBox } from '../TextBox';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useFormField } from './useFormField';

const MAX_NUMBER_LENGTH = 18;

interface NumberFormat {
  parse: (text: string) => number | null;
  format: (value: number) => string;
  inputMode: 'numeric' | 'decimal';
  invalidMessage: string;
}

const INTEGER_FORMAT: NumberFormat = {
  parse: (text) => (/^\d+$/.test(text.trim()) ? Number(text) : null),
  format: String,
  inputMode: 'numeric',
  invalidMessage: 'Enter a whole number.',
};

const DECIMAL_FORMAT: NumberFormat = {
  parse: parseMarks,
  format: String,
  inputMode: 'decimal',
  invalidMessage: 'Enter a number with at most two decimals.',
};

const RUPEE_FORMAT: NumberFormat = {
  parse: parseRupees,
  format: formatAmount,
  inputMode: 'decimal',
  invalidMessage: 'Enter an amount like 4,000 or 4,000.50.',
};

interface NumericFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  placeholder?: string;
  /** A unit after the number: "%". */
  suffix?: string;
  autoFocus?: boolean;
}

/** Stores null for no text, and NaN, which every yup number refuses, for text that is no number. */
function NumericField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  prefix,
  suffix,
  numberFormat: { parse, format, inputMode, invalidMessage },
  ...inputProps
}: NumericFieldProps<Values> & { prefix?: string; numberFormat: NumberFormat }): ReactElement {
  const { ref, value, onChange, onBlur, errorMessage } = useFormField(control, name);
  const [draft, setDraft] = useState<{ text: string; value: number | null } | null>(null);
  const storedValue: number | null = value ?? null;
  const isNumber = storedValue !== null && !Number.isNaN(storedValue);
  const storedText = isNumber ? format(storedValue) : '';

  function changeText(text: string): void {
    const parsedValue = text.trim() === '' ? null : (parse(text) ?? Number.NaN);
    setDraft({ text, value: parsedValue });
    onChange(parsedValue);
  }

  const shownError = errorMessage && Number.isNaN(storedValue) ? invalidMessage : errorMessage;
  return (
    <FieldFrame label={label} hint={hint} errorMessage={shownError}>
      <TextBox
        ref={ref}
        aria-label={label}
        inputMode={inputMode}
        maxLength={MAX_NUMBER_LENGTH}
        value={draft && Object.is(draft.value, storedValue) ? draft.text : storedText}
        onChangeText={changeText}
        // Editing starts from the ungrouped digits: deleting one from "4,000" leaves no amount.
        onFocus={() => isNumber && setDraft({ text: storedText.replace(/,/g, ''), value })}
        onBlur={() => {
          if (isNumber) setDraft(null);
          onBlur();
        }}
        isInvalid={errorMessage !== undefined}
        leading={prefix && <Text variant="rowTitle">{prefix}</Text>}
        trailing={suffix && <Text tone="neutral">{suffix}</Text>}
        {...inputProps}
      />
    </FieldFrame>
  );
}

export function NumberField<Values extends FieldValues>({
  isDecimal,
  ...props
}: NumericFieldProps<Values> & { isDecimal?: boolean }): ReactElement {
  return <NumericField {...props} numberFormat={isDecimal ? DECIMAL_FORMAT : INTEGER_FORMAT} />;
}

/** Shows rupees and stores paise. */
export function AmountField<Values extends FieldValues>(
  props: NumericFieldProps<Values>,
): ReactElement {
  return <NumericField {...props} prefix="₹" numberFormat={RUPEE_FORMAT} />;
}
