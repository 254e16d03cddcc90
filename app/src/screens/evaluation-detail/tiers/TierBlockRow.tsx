import { formatTierRange } from '@rankshape/core';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { createThemedStyles, MAX_PINNED_FONT_SCALE, RADII, TIER_COLORS } from '../../../theme';
import { getText } from '../../../translations/getText';
import type { TierBlock } from './tierBlocks';

/** Every block repeats the tier's letter, so that it stays in view while a long tier scrolls. */
export function TierBlockRow({ block, children }: { block: TierBlock; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { tier, entries, blockIndex, blockCount } = block;
  const isFirst = blockIndex === 0;
  const isLast = blockIndex === blockCount - 1;
  const range = formatTierRange(tier);
  return (
    <View style={[styles.block, isFirst && styles.firstBlock, isLast && styles.lastBlock]}>
      <View
        accessible
        role="heading"
        aria-label={getText('tiers.label', { tier, range })}
        style={[styles.label, { backgroundColor: TIER_COLORS[tier] }]}
      >
        <AppText
          variant="display"
          color="onTier"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.letter}
        >
          {tier}
        </AppText>
        <AppText
          variant="overline"
          color="onTier"
          maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
          style={styles.range}
        >
          {range}
        </AppText>
      </View>
      <View
        style={[
          styles.chips,
          isFirst && styles.firstChips,
          isLast && styles.lastChips,
          blockCount === 1 && styles.onlyChips,
        ]}
      >
        {entries.length > 0 ? (
          children
        ) : (
          <AppText variant="caption" color="textSecondary" style={styles.emptyText}>
            {getText('tiers.empty')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  block: {
    flexDirection: 'row',
    overflow: 'hidden',
    // Android clips a recycled view to nothing when one of its border widths becomes undefined.
    borderTopWidth: 0,
    borderBottomWidth: 0,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstBlock: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  lastBlock: {
    marginBottom: 8,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  label: { width: 60, alignItems: 'center', justifyContent: 'center' },
  letter: { lineHeight: 30 },
  range: { letterSpacing: 0 },
  chips: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    gap: 6,
    paddingHorizontal: 8,
    paddingVertical: 3,
  },
  firstChips: { paddingTop: 8 },
  lastChips: { paddingBottom: 8 },
  onlyChips: { minHeight: 72 },
  emptyText: { paddingHorizontal: 6 },
}));
