import { sumBy } from 'es-toolkit';

import {
  type Assessment,
  type AssessmentItem,
  BLOOM_LEVELS,
  type BloomLevel,
} from '../courses/types';
import { getCountedItemWeights } from '../scoring/assessmentScore';

export interface Coverage {
  itemCount: number;
  /** An item counts in equal shares for its COs, and by N/M in a best-N-of-M choice. */
  marks: number;
}

/** `getShare` gives the fraction of an item's marks that belongs to the CO or level. */
function getCoverage(
  assessments: Assessment[],
  getShare: (item: AssessmentItem) => number,
): Coverage {
  const itemMarks = assessments.flatMap((assessment) => {
    const weightByItemId = getCountedItemWeights(assessment);
    return assessment.items
      .filter((item) => getShare(item) > 0)
      .map((item) => item.maxMarks * getShare(item) * (weightByItemId.get(item.id) ?? 1));
  });
  return { itemCount: itemMarks.length, marks: sumBy(itemMarks, (marks) => marks) };
}

export function getCoCoverage(assessments: Assessment[], coId: string): Coverage {
  return getCoverage(assessments, ({ coIds }) => (coIds.includes(coId) ? 1 / coIds.length : 0));
}

export function getBloomCoverage(
  assessments: Assessment[],
  levels: readonly BloomLevel[] = BLOOM_LEVELS,
): Coverage {
  return getCoverage(assessments, ({ bloomLevel }) => (levels.includes(bloomLevel) ? 1 : 0));
}
