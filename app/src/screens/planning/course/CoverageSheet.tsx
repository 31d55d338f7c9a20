import type { Assessment, AssessmentItem } from '@sopan/domain/courses/types';
import type { Coverage } from '@sopan/domain/planning/planCoverage';
import { formatList } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { BottomSheet } from '../../../components/BottomSheet';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../navigation/types';
import { ASSESSMENT_KIND_ICONS, formatMarkCount } from '../planText';

/** A CO or a Bloom level. */
export interface CoverageTopic {
  label: string;
  description: string;
  getCoverage: (assessments: Assessment[]) => Coverage;
  includesItem: (item: AssessmentItem) => boolean;
}

interface CoverageSheetProps {
  courseId: string;
  topic: CoverageTopic;
  assessments: Assessment[];
  onClose: () => void;
}

export function CoverageSheet({
  courseId,
  topic,
  assessments,
  onClose,
}: CoverageSheetProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <BottomSheet title={topic.label} subtitle={topic.description} onClose={onClose}>
      {assessments.map((assessment) => {
        const labels = assessment.items.filter(topic.includesItem).map(({ label }) => label);
        return (
          <ListRow
            key={assessment.id}
            icon={ASSESSMENT_KIND_ICONS[assessment.kind]}
            tone={labels.length > 0 ? 'primary' : 'neutral'}
            title={assessment.name}
            subtitle={formatList(labels) || 'No questions'}
            value={formatMarkCount(topic.getCoverage([assessment]).marks)}
            onPress={() => {
              onClose();
              navigation.navigate('AssessmentDetail', { courseId, assessmentId: assessment.id });
            }}
          />
        );
      })}
    </BottomSheet>
  );
}
