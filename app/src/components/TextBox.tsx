import { type ReactElement, type ReactNode, type Ref, use, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { useColors, useScheme } from '../theme/ThemeProvider';
import { fontFamilies, radii, spacing } from '../theme/tokens';
import { ReportFocusContext } from './InputScrollView';
import { MAX_FONT_SCALE } from './Text';

interface InputFrameProps {
  ref?: Ref<View>;
  isInvalid?: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

export function InputFrame({ ref, isInvalid, isFocused, children }: InputFrameProps): ReactElement {
  const colors = useColors();
  const validColor = isFocused ? colors.primary.text : colors.border;
  const borderColor = isInvalid ? colors.danger.fill : validColor;
  return (
    <View ref={ref} style={[styles.frame, { backgroundColor: colors.background, borderColor }]}>
      {children}
    </View>
  );
}

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** A text input outside a form. Give it an `aria-label`. */
export function TextBox({
  isInvalid,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const colors = useColors();
  const scheme = useScheme();
  const [isFocused, setIsFocused] = useState(false);
  const frameRef = useRef<View>(null);
  const reportFocus = use(ReportFocusContext);
  return (
    <InputFrame ref={frameRef} isInvalid={isInvalid} isFocused={isFocused}>
      {leading}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary.text}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        onFocus={(event) => {
          setIsFocused(true);
          reportFocus?.(frameRef.current);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          reportFocus?.(null);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: radii.input,
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
});
