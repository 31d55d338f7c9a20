import type { RecordIssue } from '@sopan/domain/records/queueTypes';
import { formatCount } from '@sopan/domain/text';

import { useConfirm } from '../../components/OverlayProvider';
import { useSyncQueue } from '../../hooks/useSyncQueue';

interface IssueActions {
  reapplyIssues: (issues: RecordIssue[]) => void;
  /** Asks first when a refused edit would be lost. */
  discardIssues: (issues: RecordIssue[]) => Promise<void>;
}

export function useConfirmDiscardEdits(): (editCount: number) => Promise<boolean> {
  const confirm = useConfirm();
  return (editCount) =>
    confirm({
      title: `Discard ${formatCount(editCount, 'change')}?`,
      message: 'What you entered exists only on this phone, and will be lost.',
      confirmLabel: 'Discard for good',
      isDestructive: true,
    });
}

export function useIssueActions(): IssueActions {
  const queue = useSyncQueue();
  const confirmDiscard = useConfirmDiscardEdits();
  return {
    reapplyIssues: (issues) => void queue.reapplyIssues(issues),
    discardIssues: async (issues) => {
      const refusalCount = issues.filter(({ issue }) => issue.kind === 'refusal').length;
      if (refusalCount === 0 || (await confirmDiscard(refusalCount))) {
        await queue.discardIssues(issues);
      }
    },
  };
}
