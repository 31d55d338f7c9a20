import { formatAttainment, getReachedLevel } from '@sopan/domain/scoring/attainment';
import type { ReactElement } from 'react';

import { Badge } from '../../../components/Badge';
import { LEVEL_TONES, type Tone } from '../../../theme/colors';

export function getAttainmentTone(attainment: number | null): Tone {
  const level = getReachedLevel(attainment);
  return level === null ? 'neutral' : LEVEL_TONES[level];
}

export function AttainmentBadge({ attainment }: { attainment: number | null }): ReactElement {
  return (
    <Badge
      label={attainment === null ? 'No marks' : formatAttainment(attainment)}
      tone={getAttainmentTone(attainment)}
    />
  );
}
