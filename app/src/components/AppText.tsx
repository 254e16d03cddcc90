import type { ReactElement, Ref } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { createThemedStyles, TYPOGRAPHY, type ColorName } from '../theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorName;
  ref?: Ref<Text>;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useColorStyles();
  return <Text {...textProps} style={[styles.base, styles[variant], colorStyles[color], style]} />;
}

const useColorStyles = createThemedStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([colorName, color]) => [colorName, { color }])),
);

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  // A right-to-left name stays aligned with the rows around it.
  base: { textAlign: 'left' },
});
