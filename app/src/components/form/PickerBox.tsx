import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Icon, type IconName } from '../Icon';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { InputFrame } from '../TextBox';
import { Touchable } from '../Touchable';

interface PickerBoxProps {
  label: string;
  valueText: string | undefined;
  placeholder?: string;
  icon?: IconName;
  isInvalid?: boolean;
  onPress: () => void;
}

/** Looks like a text input and opens a picker. */
export function PickerBox({
  label,
  valueText,
  placeholder = 'Choose',
  icon = 'chevron-down',
  isInvalid,
  onPress,
}: PickerBoxProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <InputFrame isInvalid={isInvalid}>
        <Stack fills style={{ paddingVertical: 8 }}>
          <Text tone={valueText ? 'default' : 'neutral'} numberOfLines={2} style={{ fontSize: 16 }}>
            {valueText || placeholder}
          </Text>
        </Stack>
        <Icon name={icon} size={18} tone="neutral" />
      </InputFrame>
    </Touchable>
  );
}
