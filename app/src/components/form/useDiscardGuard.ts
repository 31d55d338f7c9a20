import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { useConfirm } from '../OverlayProvider';

export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}

/** Asks before the screen is left. `hasUnsavedChanges` is checked again at that moment. */
export function useDiscardGuard(hasUnsavedChanges: () => boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  usePreventRemove(hasUnsavedChanges(), async ({ data }) => {
    if (!hasUnsavedChanges() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
}
