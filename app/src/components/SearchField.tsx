import type { ReactElement } from 'react';
import { View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextBox } from './TextBox';

const MAX_SEARCH_LENGTH = 80;

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the field's label for screen readers. */
  placeholder: string;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { value, onChangeText, placeholder } = props;
  return (
    <TextBox
      {...props}
      aria-label={placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAX_SEARCH_LENGTH}
      leading={<Icon name="search" size={18} tone="neutral" />}
      trailing={
        value !== '' && (
          <View style={{ marginRight: -spacing.md }}>
            <IconButton
              icon="close-circle"
              tone="neutral"
              label="Clear search"
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
    />
  );
}
