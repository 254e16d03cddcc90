import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_PINNED_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_PADDING } from '../theme';
import { getText } from '../translations/getText';
import { AppText } from './AppText';
import { Gradient } from './Gradient';
import { IconButton } from './IconButton';

interface GradientHeaderProps {
  /** Text, or an element that takes the title's space. */
  title?: ReactNode;
  /** The button that leaves the screen. A tab has none, and a larger title. */
  leaveButton?: 'back' | 'close';
  /** Right-aligned `IconButton`s with the "header" variant. */
  actions?: ReactNode;
  /** Content below the title row. */
  children?: ReactNode;
}

export function GradientHeader({ title, leaveButton, actions, children }: GradientHeaderProps): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Gradient style={[styles.header, { paddingTop: insets.top + 12 }]}>
      <View style={styles.titleRow}>
        {leaveButton && (
          <IconButton
            variant="header"
            icon={leaveButton === 'back' ? 'chevron-left' : 'close'}
            label={getText(`common.${leaveButton}`)}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={[styles.title, leaveButton && styles.titleAfterButton]}>
          {typeof title === 'string' ? (
            <AppText
              role="heading"
              variant={leaveButton ? 'title' : 'display'}
              color="onGradient"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            >
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
        {actions}
      </View>
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SCREEN_PADDING, paddingBottom: 12, gap: 8 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: MIN_TOUCH_SIZE },
  title: { flex: 1 },
  titleAfterButton: { marginLeft: 4 },
});
