import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { spacing } from '../../theme/tokens';
import { Screen, type ScreenProps } from '../Screen';
import { Stack } from '../Stack';
import { FormFooter, type FormFooterProps } from './FormStatus';
import { useDiscardGuard } from './useDiscardGuard';

type FormScreenProps<Values extends FieldValues> = FormFooterProps<Values> &
  Omit<ScreenProps, 'isScrollable'>;

export function FormScreen<Values extends FieldValues>({
  form,
  submitLabel,
  isDestructive,
  footer,
  children,
  ...screenProps
}: FormScreenProps<Values>): ReactElement {
  useDiscardGuard(form.hasUnsavedChanges);
  return (
    <Screen
      isSurface
      banner={null}
      {...screenProps}
      footer={
        <>
          {footer}
          <FormFooter form={form} submitLabel={submitLabel} isDestructive={isDestructive} />
        </>
      }
    >
      <Stack gap={spacing.lg}>{children}</Stack>
    </Screen>
  );
}
