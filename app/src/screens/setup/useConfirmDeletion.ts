import type { DeletionImpact } from '@sopan/domain/institution/deletion';

import { useConfirm } from '../../components/OverlayProvider';
import type { Outcome } from '../../services/callables';

/** Resolves to true only when nothing blocks the deletion and the admin accepts what goes with it. */
export function useConfirmDeletion(): (
  name: string,
  preview: Outcome<DeletionImpact>,
) => Promise<boolean> {
  const confirm = useConfirm();
  return async (name, preview) => {
    if (!preview.isOk) return false;
    const { blockers, losses } = preview.result;
    if (blockers.length > 0) {
      await confirm({
        title: `${name} can't be deleted`,
        message: blockers.join('\n\n'),
        confirmLabel: 'OK',
        cancelLabel: null,
      });
      return false;
    }
    return confirm({
      title: `Delete ${name}?`,
      message: losses.join('\n\n') || 'Nothing else depends on it.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
  };
}
