import type { Tier } from '@rankshape/core';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FONTS, TIER_COLORS } from '../theme';
import { AppText } from './AppText';

/** Without a tier it is an empty box of the same size, which keeps scores aligned. */
export const TierBadge = memo(function TierBadge({
  tier,
  size = 28,
}: {
  tier: Tier | null;
  size?: number;
}): ReactElement {
  return (
    <View
      style={[
        styles.badge,
        { width: size, height: size, borderRadius: size * 0.28 },
        tier && { backgroundColor: TIER_COLORS[tier] },
      ]}
    >
      {tier && (
        <AppText
          color="onTier"
          allowFontScaling={false}
          style={[styles.letter, { fontSize: size * 0.54, lineHeight: size }]}
        >
          {tier}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  letter: { fontFamily: FONTS.extraBold },
});
