import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../theme/colors';
import { useColors } from '../theme/ThemeProvider';
import { radii } from '../theme/tokens';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['primary', 'success', 'warning'];
const HONORIFIC_PATTERN = /^((dr|prof|mr|mrs|ms)\.?\s+)+/i;

function getInitials(name: string): string {
  const words = name.trim().replace(HONORIFIC_PATTERN, '').split(/\s+/);
  const outerWords = words.filter((_, index) => index === 0 || index === words.length - 1);
  return outerWords.map(([letter = '']) => letter.toUpperCase()).join('');
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }): ReactElement {
  const nameHash = sumBy([...name], (character) => character.charCodeAt(0));
  const tone = AVATAR_TONES[nameHash % AVATAR_TONES.length] ?? 'primary';
  const backgroundColor = useColors()[tone].tint;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        weight="bold"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
