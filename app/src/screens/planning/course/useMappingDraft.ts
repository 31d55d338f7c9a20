import type { CourseOutcome } from '@sopan/domain/courses/types';
import type { MappingCell } from '@sopan/domain/planning/outcomeEdits';
import { useState } from 'react';

import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { useCommand } from '../../../hooks/useCommand';
import { useServices } from '../../../hooks/useServices';
import type { PlanData } from '../usePlanData';

type Strength = MappingCell['strength'];

const NEXT_STRENGTH: Record<Strength, Strength> = { 0: 1, 1: 2, 2: 3, 3: 0 };

export interface MappingDraft {
  changeCount: number;
  isSaving: boolean;
  getStrength: (outcome: CourseOutcome, poId: string) => Strength;
  cycleStrength: (outcome: CourseOutcome, poId: string) => void;
  save: () => Promise<void>;
  discard: () => void;
}

/** Holds only the tapped cells, so that a co-teacher's changes to the others show and survive. */
export function useMappingDraft({ course, plan }: PlanData): MappingDraft {
  const { playHaptic } = useServices();
  const { execute, isPending } = useCommand('setMappingStrengths', {
    successMessage: 'Mapping saved',
  });
  const [draftCells, setDraftCells] = useState<MappingCell[]>([]);
  const [isSaved, setIsSaved] = useState(false);
  const changedCells = draftCells.filter(({ coId, poId, strength }) =>
    plan.outcomes.some(
      ({ id, strengthByPoId }) => id === coId && (strengthByPoId[poId] ?? 0) !== strength,
    ),
  );
  // Saved cells stay on screen until the stored plan has caught up with them.
  if (isSaved && changedCells.length === 0) {
    setIsSaved(false);
    setDraftCells([]);
  }
  const changeCount = isSaved ? 0 : changedCells.length;
  useDiscardGuard(() => changeCount > 0);

  function findCell(outcome: CourseOutcome, poId: string): MappingCell | undefined {
    return draftCells.find((cell) => cell.coId === outcome.id && cell.poId === poId);
  }

  function getStrength(outcome: CourseOutcome, poId: string): Strength {
    return findCell(outcome, poId)?.strength ?? outcome.strengthByPoId[poId] ?? 0;
  }

  return {
    changeCount,
    isSaving: isPending,
    getStrength,
    cycleStrength: (outcome, poId) => {
      if (isPending) return;
      playHaptic('selection');
      const cell = { coId: outcome.id, poId, strength: NEXT_STRENGTH[getStrength(outcome, poId)] };
      const otherCells = draftCells.filter((other) => other !== findCell(outcome, poId));
      const isStored = cell.strength === (outcome.strengthByPoId[poId] ?? 0);
      setIsSaved(false);
      setDraftCells(isStored ? otherCells : [...otherCells, cell]);
    },
    save: async () =>
      setIsSaved((await execute({ courseId: course.id, cells: changedCells })).isOk),
    discard: () => setDraftCells([]),
  };
}
