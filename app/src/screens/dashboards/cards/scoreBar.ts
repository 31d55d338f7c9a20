import { formatPercentage, isAtLeast } from '@sopan/domain/numbers';

import type { TargetBar } from '../../../components/charts/TargetBars';

/** A bar for a percentage that is judged against the CO threshold. */
export function buildScoreBar(
  label: string,
  scorePct: number | null,
  thresholdPct: number,
): TargetBar {
  return {
    label,
    valuePct: scorePct,
    valueLabel: scorePct === null ? '–' : formatPercentage(scorePct, [thresholdPct]),
    targetPct: thresholdPct,
    tone: isAtLeast(scorePct ?? 0, thresholdPct) ? 'success' : 'warning',
  };
}
