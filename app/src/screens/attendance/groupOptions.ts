import { formatGroup, getGroupId, type StudentGroup } from '@sopan/domain/records/sessions';

import type { Option } from '../../components/Chip';

interface GroupChoiceProps {
  options: Option<string | null>[];
  value: string | null;
  onChange: (groupId: string | null) => void;
}

export function getGroupOption(group: StudentGroup): Option {
  return { value: getGroupId(group), label: formatGroup(group) };
}

/** The props of chips or a dropdown that choose one group, or all of them (null). */
export function getGroupFilterProps(
  groups: StudentGroup[],
  selectedGroup: StudentGroup | null,
  onChange: (group: StudentGroup | null) => void,
): GroupChoiceProps {
  return {
    options: [{ value: null, label: 'All sections' }, ...groups.map(getGroupOption)],
    value: selectedGroup && getGroupId(selectedGroup),
    onChange: (groupId) => onChange(groups.find((group) => getGroupId(group) === groupId) ?? null),
  };
}
