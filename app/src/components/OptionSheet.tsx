import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import type { Option, OptionValue } from './Chip';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Text } from './Text';

const MAX_UNSEARCHED_OPTION_COUNT = 10;

interface OptionSheetProps<Value extends OptionValue> {
  title: string;
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Stays open after a selection, with a Done button. */
  isMultiple?: boolean;
  emptyMessage?: string;
}

/** A long list of options is searchable and virtualized. */
export function OptionSheet<Value extends OptionValue>({
  title,
  options,
  selectedValues,
  onSelect,
  onClose,
  isMultiple,
  emptyMessage = 'There is nothing to choose from yet.',
}: OptionSheetProps<Value>): ReactElement {
  const [searchText, setSearchText] = useState('');
  const footer = isMultiple && <Button label="Done" onPress={onClose} />;

  const renderOption = (option: Option<Value>): ReactElement => (
    <ListRow
      key={String(option.value)}
      title={option.label}
      subtitle={option.description}
      icon={option.icon}
      isChecked={selectedValues.includes(option.value)}
      onPress={() => {
        if (!isMultiple) onClose();
        onSelect(option.value);
      }}
    />
  );

  if (options.length <= MAX_UNSEARCHED_OPTION_COUNT) {
    return (
      <BottomSheet title={title} onClose={onClose} footer={footer}>
        {options.length > 0 ? (
          options.map(renderOption)
        ) : (
          <Text tone="neutral">{emptyMessage}</Text>
        )}
      </BottomSheet>
    );
  }
  const matches = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  return (
    <BottomSheet title={title} onClose={onClose} footer={footer} isScrollable={false}>
      <SearchField value={searchText} onChangeText={setSearchText} placeholder="Search" />
      <FlashList
        data={matches}
        extraData={selectedValues}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        ItemSeparatorComponent={OptionSeparator}
        ListEmptyComponent={<Text tone="neutral">Nothing matches that search.</Text>}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </BottomSheet>
  );
}

function OptionSeparator(): ReactElement {
  return <View style={{ height: 8 }} />;
}
