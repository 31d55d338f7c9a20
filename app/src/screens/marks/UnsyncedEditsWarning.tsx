import { formatCount } from '@sopan/domain/text';

import { useUnsyncedEditCount } from '../../hooks/useSyncQueue';
import { useSignOutStep } from '../../navigation/SignOutProvider';

/** Makes the sign-out ask first while edits exist only on this phone. */
export function UnsyncedEditsWarning(): null {
  const editCount = useUnsyncedEditCount();
  useSignOutStep({
    warning:
      editCount > 0
        ? `${formatCount(editCount, 'change')} to marks or attendance ${editCount === 1 ? 'has' : 'have'} not synced. They stay on this phone, and sync only when you sign in here again.`
        : null,
  });
  return null;
}
