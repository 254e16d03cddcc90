import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/AppText';
import { useIsNarrowLayout } from '../hooks/layoutHooks';
import type { ColorName } from '../theme';

interface ListRowProps {
  leading?: ReactNode;
  /** A small uppercase label above the title. */
  overline?: string;
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  /** Truncates the subtitle. By default it wraps. */
  subtitleLineCount?: number;
  /** `Pill`s below the subtitle. */
  badges?: ReactNode;
  trailing?: ReactNode;
}

/** The layout of a row. It is not interactive, so wrap it in a `Touchable` or use `ActionRow`. */
export function ListRow({
  leading,
  overline,
  title,
  titleColor,
  subtitle,
  subtitleLineCount,
  badges,
  trailing,
}: ListRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={[styles.row, isNarrow && styles.narrowRow]}>
      {leading}
      <View style={styles.text}>
        {overline ? (
          <AppText variant="overline" color="textSecondary">
            {overline}
          </AppText>
        ) : null}
        <AppText variant="headline" color={titleColor} numberOfLines={isNarrow ? 5 : 3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
        {badges ? <View style={styles.badges}>{badges}</View> : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 14, paddingVertical: 12 },
  narrowRow: { gap: 8, paddingHorizontal: 10 },
  text: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 6 },
});
