import {
  type AssessmentItem,
  BLOOM_LABELS,
  type ChoiceGroup,
  MAX_ITEMS_PER_ASSESSMENT,
} from '@sopan/domain/courses/types';
import { getChoiceItemIds } from '@sopan/domain/planning/itemEdits';
import { formatCount } from '@sopan/domain/text';
import { type ReactElement, useState } from 'react';

import { Badge } from '../../../components/Badge';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Row } from '../../../components/Stack';
import { useAppNavigation } from '../../../navigation/types';
import { spacing } from '../../../theme/tokens';
import { describeChoiceRule, formatMarkCount, listItemLabels } from '../planText';
import type { AssessmentData } from '../usePlanData';
import { ChoiceGroupSheet } from './ChoiceGroupSheet';
import { ItemSheet } from './ItemSheet';

/** An assessment's questions and the choices among them. */
export function PaperSection({ data }: { data: AssessmentData }): ReactElement {
  const { plan, assessment, isOpen } = data;
  const { items, choiceGroups } = assessment;
  const navigation = useAppNavigation();
  const [editedItem, setEditedItem] = useState<AssessmentItem | null>(null);
  const [choiceEditor, setChoiceEditor] = useState<{ group: ChoiceGroup | null } | null>(null);
  const isEditable = isOpen && !assessment.isLocked;
  const choiceItemIds = choiceGroups.flatMap(getChoiceItemIds);
  const canAddChoice = isEditable && items.length - choiceItemIds.length > 1;
  const addAction = {
    label: 'Add',
    accessibilityLabel: 'Add questions',
    icon: 'add',
    onPress: () =>
      navigation.navigate('AddItems', { courseId: plan.courseId, assessmentId: assessment.id }),
  } as const;

  return (
    <>
      <SectionHeader
        title={formatCount(items.length, 'question')}
        action={isEditable && items.length < MAX_ITEMS_PER_ASSESSMENT ? addAction : undefined}
      />
      <RowGroup>
        {items.map((item) => (
          <ListRow
            key={item.id}
            title={item.label}
            value={formatMarkCount(item.maxMarks)}
            onPress={isEditable ? () => setEditedItem(item) : undefined}
          >
            <Row wraps gap={spacing.xs}>
              {plan.outcomes
                .filter(({ id }) => item.coIds.includes(id))
                .map(({ id, code }) => (
                  <Badge key={id} label={code} tone="primary" />
                ))}
              <Badge label={`${item.bloomLevel} ${BLOOM_LABELS[item.bloomLevel]}`} tone="neutral" />
              {choiceItemIds.includes(item.id) && (
                <Badge label="Choice" icon="git-branch" tone="success" />
              )}
            </Row>
          </ListRow>
        ))}
      </RowGroup>
      {(canAddChoice || choiceGroups.length > 0) && (
        <>
          <SectionHeader title="Choices" />
          <RowGroup>
            {choiceGroups.map((group) => (
              <ListRow
                key={group.id}
                icon="git-branch"
                tone="success"
                title={describeChoiceRule(group)}
                subtitle={group.questions
                  .map(({ itemIds }) => listItemLabels(items, itemIds).join(' + '))
                  .join(' or ')}
                onPress={isEditable ? () => setChoiceEditor({ group }) : undefined}
              />
            ))}
            {canAddChoice && (
              <ListRow
                icon="add"
                tone="neutral"
                title="Add a choice"
                subtitle="Either/or, or any five of eight"
                onPress={() => setChoiceEditor({ group: null })}
              />
            )}
          </RowGroup>
        </>
      )}
      {editedItem && (
        <ItemSheet data={data} item={editedItem} onClose={() => setEditedItem(null)} />
      )}
      {choiceEditor && (
        <ChoiceGroupSheet
          data={data}
          group={choiceEditor.group}
          onClose={() => setChoiceEditor(null)}
        />
      )}
    </>
  );
}
