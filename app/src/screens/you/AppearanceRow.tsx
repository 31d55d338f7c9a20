import { type ReactElement, useState } from 'react';

import type { Option } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { OptionSheet } from '../../components/OptionSheet';
import { type Appearance, setAppearance } from '../../store/sessionSlice';
import { useAppDispatch, useAppSelector } from '../../store/store';

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'Same as phone', icon: 'phone-portrait' },
  { value: 'light', label: 'Light', icon: 'sunny' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
];

export function AppearanceRow(): ReactElement {
  const dispatch = useAppDispatch();
  const appearance = useAppSelector((state) => state.session.appearance);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="contrast"
        title="Appearance"
        subtitle={APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Appearance"
          options={APPEARANCE_OPTIONS}
          selectedValues={[appearance]}
          onSelect={(value) => dispatch(setAppearance(value))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
