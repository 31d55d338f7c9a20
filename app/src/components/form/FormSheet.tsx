import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { spacing } from '../../theme/tokens';
import { BottomSheet, type BottomSheetProps } from '../BottomSheet';
import { Stack } from '../Stack';
import { FormFooter, type FormFooterProps } from './FormStatus';
import { useConfirmDiscard } from './useDiscardGuard';

type FormSheetProps<Values extends FieldValues> = FormFooterProps<Values> &
  Omit<BottomSheetProps, 'isScrollable'>;

/** `footer` goes below the submit button. */
export function FormSheet<Values extends FieldValues>({
  form,
  submitLabel,
  isDestructive,
  onClose,
  children,
  footer,
  ...sheetProps
}: FormSheetProps<Values>): ReactElement {
  const confirmDiscard = useConfirmDiscard();

  async function requestClose(): Promise<void> {
    if (!form.hasUnsavedChanges() || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet
      {...sheetProps}
      onClose={() => void requestClose()}
      footer={
        <>
          <FormFooter form={form} submitLabel={submitLabel} isDestructive={isDestructive} />
          {footer}
        </>
      }
    >
      <Stack gap={spacing.lg}>{children}</Stack>
    </BottomSheet>
  );
}
