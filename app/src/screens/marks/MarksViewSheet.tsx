import type { MarksOrder, MarksView } from '@sopan/domain/records/marksView';
import type { StudentGroup } from '@sopan/domain/records/sessions';
import { formatCount } from '@sopan/domain/text';
import type { ReactElement } from 'react';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ChipGroup, type Option } from '../../components/Chip';
import { FieldFrame } from '../../components/form/FieldFrame';
import { getGroupFilterProps } from '../attendance/groupOptions';

const ORDER_OPTIONS: Option<MarksOrder>[] = [
  { value: 'rollNumber', label: 'Roll number' },
  { value: 'name', label: 'Name' },
  { value: 'highestTotal', label: 'Highest total' },
  { value: 'lowestTotal', label: 'Lowest total' },
];

const PROGRESS_OPTIONS: Option<boolean>[] = [
  { value: false, label: 'Everyone' },
  { value: true, label: 'Marks missing' },
];

interface MarksViewSheetProps {
  view: MarksView;
  groups: StudentGroup[];
  visibleCount: number;
  onChange: (fields: Partial<MarksView>) => void;
  onClose: () => void;
}

export function MarksViewSheet(props: MarksViewSheetProps): ReactElement {
  const { view, groups, visibleCount, onChange, onClose } = props;
  return (
    <BottomSheet
      title="Sort and filter"
      onClose={onClose}
      footer={<Button label={`Show ${formatCount(visibleCount, 'student')}`} onPress={onClose} />}
    >
      {groups.length > 1 && (
        <FieldFrame label="Section">
          <ChipGroup {...getGroupFilterProps(groups, view.group, (group) => onChange({ group }))} />
        </FieldFrame>
      )}
      <FieldFrame label="Sort by">
        <ChipGroup
          options={ORDER_OPTIONS}
          value={view.order}
          onChange={(order) => onChange({ order })}
        />
      </FieldFrame>
      <FieldFrame label="Show">
        <ChipGroup
          options={PROGRESS_OPTIONS}
          value={view.showsOnlyIncomplete}
          onChange={(showsOnlyIncomplete) => onChange({ showsOnlyIncomplete })}
        />
      </FieldFrame>
    </BottomSheet>
  );
}
