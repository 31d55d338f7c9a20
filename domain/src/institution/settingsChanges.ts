import type { CoResult } from '../reports/types';
import type { CalculationSettings } from './types';

export const CO_METHOD_LABELS: Record<CalculationSettings['coMethod'], string> = {
  pooled: 'All marks together',
  weighted: 'Internal and end-term',
};

export const PO_METHOD_LABELS: Record<CalculationSettings['poMethod'], string> = {
  weightedMean: 'Weighted mean',
  strengthScaled: 'Scaled by strength',
};

const SETTING_LABELS: Record<keyof CalculationSettings, string> = {
  coThresholdPct: 'CO threshold',
  level3Pct: 'Level 3',
  level2Pct: 'Level 2',
  level1Pct: 'Level 1',
  minAttendancePct: 'Minimum attendance',
  isPredictionDamped: 'Steady forecasts',
  coMethod: 'CO method',
  internalWeightPct: 'Internal weight',
  poMethod: 'PO method',
  directWeightPct: 'Direct weight',
};

export interface SettingChange {
  label: string;
  previousText: string;
  nextText: string;
}

function formatSetting(settings: CalculationSettings, name: keyof CalculationSettings): string {
  if (name === 'isPredictionDamped') return settings[name] ? 'On' : 'Off';
  if (name === 'coMethod') return CO_METHOD_LABELS[settings[name]];
  if (name === 'poMethod') return PO_METHOD_LABELS[settings[name]];
  return `${settings[name]}%`;
}

export function listSettingChanges(
  previousSettings: CalculationSettings,
  nextSettings: CalculationSettings,
): SettingChange[] {
  return (Object.keys(SETTING_LABELS) as (keyof CalculationSettings)[])
    .filter((name) => previousSettings[name] !== nextSettings[name])
    .map((name) => ({
      label: SETTING_LABELS[name],
      previousText: formatSetting(previousSettings, name),
      nextText: formatSetting(nextSettings, name),
    }));
}

const CO_SETTING_NAMES = [
  'coThresholdPct',
  'level3Pct',
  'level2Pct',
  'level1Pct',
  'coMethod',
  'internalWeightPct',
] as const;

/** False when no CO can change level, so that the preview need not read any marks. */
export function canChangeCoLevels(
  previousSettings: CalculationSettings,
  nextSettings: CalculationSettings,
): boolean {
  return CO_SETTING_NAMES.some((name) => previousSettings[name] !== nextSettings[name]);
}

/** How the COs that have marks would move under other settings. */
export interface LevelChanges {
  raisedCount: number;
  loweredCount: number;
  unchangedCount: number;
}

export const NO_LEVEL_CHANGES: LevelChanges = {
  raisedCount: 0,
  loweredCount: 0,
  unchangedCount: 0,
};

type CoAttainment = Pick<CoResult, 'attainment'>;

/** `previousResults` and `nextResults` list one course's COs in the same order. */
export function addLevelChanges(
  totals: LevelChanges,
  previousResults: CoAttainment[],
  nextResults: CoAttainment[],
): LevelChanges {
  const differences = previousResults.flatMap(({ attainment }, index) => {
    const nextAttainment = nextResults[index]?.attainment ?? null;
    return attainment === null || nextAttainment === null ? [] : [nextAttainment - attainment];
  });
  return {
    raisedCount: totals.raisedCount + differences.filter((value) => value > 0).length,
    loweredCount: totals.loweredCount + differences.filter((value) => value < 0).length,
    unchangedCount: totals.unchangedCount + differences.filter((value) => value === 0).length,
  };
}
