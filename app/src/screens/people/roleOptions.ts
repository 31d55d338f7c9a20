import { type Role, ROLE_LABELS } from '@sopan/domain/people/types';

import type { Option } from '../../components/Chip';

export const ROLE_OPTIONS: Option<Role>[] = (
  ['student', 'faculty', 'parent', 'admin'] as const
).map((role) => ({ value: role, label: ROLE_LABELS[role] }));
