import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, useColors, type ColorName } from '../theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  return <Text {...textProps} style={[styles.base, styles[variant], { color: colors[color] }, style]} />;
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  // A right-to-left name stays aligned with the rows around it.
  base: { textAlign: 'left' },
});
