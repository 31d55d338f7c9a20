import { Switch as GluestackSwitch } from '@gluestack-ui/themed';
import type { ReactElement } from 'react';

import { useColors } from '../theme/ThemeProvider';

interface SwitchProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function Switch({ label, value, onChange, isDisabled }: SwitchProps): ReactElement {
  const colors = useColors();
  return (
    <GluestackSwitch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      isDisabled={isDisabled}
      trackColor={{ false: colors.neutral.fill, true: colors.primary.fill }}
      thumbColor={colors.onPrimary}
    />
  );
}
