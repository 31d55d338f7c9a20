import { MAX_RATING, PUBLICATION_BATCH_SIZE } from '@sopan/domain/feedback/types';
import { CO_METHOD_LABELS, PO_METHOD_LABELS } from '@sopan/domain/institution/settingsChanges';

import { buildParagraph, buildSubheading } from '../../pdf/report/cells';
import type { ReportSection } from '../../pdf/report/types';
import type { PackData } from '../packData';
import { buildTextColumn, groupCoursesByTerm } from './columns';

/** Keyed by subheading. */
export const METHOD_PARAGRAPHS = {
  'CO attainment': [
    "A student achieves a course outcome (CO) when their marks on its questions reach the CO threshold. Blank and absent marks are left out of both the earned and the maximum marks, a question with several COs is split equally among them, and only the best answers of a choice count. The CO's level is the highest whose threshold the share of achieving students reaches, and otherwise 0.",
    `Under "${CO_METHOD_LABELS.pooled}", a CO's attainment is its level over all assessments. Under "${CO_METHOD_LABELS.weighted}", it blends the internal (CIE) level, at the CIE weight, with the end-term (SEE) level; a part without marks leaves the whole weight to the other.`,
  ],
  'PO attainment': [
    `Under "${PO_METHOD_LABELS.weightedMean}", a course's PO attainment is the sum of CO attainment × mapping strength, divided by the sum of the strengths. Under "${PO_METHOD_LABELS.strengthScaled}", it is the mean strength × the mean CO attainment ÷ 3. COs without marks are left out. Direct attainment is the mean over the courses that address the PO. Each PO figure is rounded to two decimals before it is used further.`,
  ],
  'Indirect and overall attainment': [
    `A rating becomes attainment as its average ÷ the top of its scale × 3. Students rate their confidence in each CO out of ${MAX_RATING} in course feedback, which is published only in groups of ${PUBLICATION_BATCH_SIZE} responses; these figures pass through the same PO formula and the same mean over courses. Indirect attainment is the mean of that result and of each survey. Overall attainment blends direct and indirect attainment at the weights of table 3.8.3. Where an outcome has no indirect data, its direct attainment stands alone.`,
  ],
};

export function buildMethodSection(data: PackData): ReportSection {
  return {
    title: 'Method and thresholds',
    blocks: [
      buildParagraph(
        'NBA leaves the thresholds, the weights and the CO-to-PO formula to the institution. Each term is computed with its own settings, which are fixed when it closes.',
      ),
      {
        kind: 'table',
        fileName: 'method',
        columns: [
          buildTextColumn('Term', 1.6),
          { heading: 'CO threshold (%)', width: 1.1 },
          { heading: 'Level 1 (%)' },
          { heading: 'Level 2 (%)' },
          { heading: 'Level 3 (%)' },
          buildTextColumn('CO method', 2),
          { heading: 'CIE weight (%)' },
          buildTextColumn('PO method', 1.8),
        ],
        rows: groupCoursesByTerm(data).map(([{ term, settings }]) => ({
          cells: [
            term.name,
            settings.coThresholdPct,
            settings.level1Pct,
            settings.level2Pct,
            settings.level3Pct,
            CO_METHOD_LABELS[settings.coMethod],
            settings.coMethod === 'weighted' ? settings.internalWeightPct : null,
            PO_METHOD_LABELS[settings.poMethod],
          ],
        })),
      },
      ...Object.entries(METHOD_PARAGRAPHS).flatMap(([subheading, paragraphs]) => [
        buildSubheading(subheading),
        ...paragraphs.map(buildParagraph),
      ]),
    ],
  };
}
