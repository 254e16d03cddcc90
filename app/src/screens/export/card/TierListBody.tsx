import { formatTierRange } from '@rankshape/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  computeSectionHeight,
  TIER_SECTION,
  type ChipSize,
  type TierPage,
  type TierSection,
} from '../../../export/tierListLayout';
import { createThemedStyles, RADII, TIER_COLORS } from '../../../theme';
import { getText } from '../../../translations/getText';
import { CardName, CardText } from './CardText';

/** Sections stretch to fill a page. The limit keeps a few names on a last page from stretching across it. */
const MAX_EXTRA_HEIGHT = 40;

function TierSectionRow({ section, chipSize }: { section: TierSection; chipSize: ChipSize }): ReactElement {
  const styles = useStyles();
  const { tier, lines } = section;
  const { fontSize, isJustified, ...chipPadding } = chipSize;
  const height = computeSectionHeight(section);
  return (
    <View style={[styles.section, { flexBasis: height, maxHeight: height + MAX_EXTRA_HEIGHT }]}>
      <View style={[styles.label, { backgroundColor: TIER_COLORS[tier] }]}>
        <CardText variant="score" color="onTier" fontSize={30}>
          {tier}
        </CardText>
        <CardText color="onTier" fontSize={14}>
          {formatTierRange(tier)}
        </CardText>
      </View>
      <View style={styles.lines}>
        <View style={styles.background} />
        {lines.map((line, lineIndex) => (
          <View key={lineIndex} style={[styles.line, { height: line.height }]}>
            {line.names.map((name, nameIndex) => (
              <View
                key={nameIndex}
                style={[
                  styles.chip,
                  chipPadding,
                  isJustified && lineIndex < lines.length - 1 && styles.justifiedChip,
                ]}
              >
                <CardName name={name} textAlign={isJustified ? 'center' : 'left'} />
              </View>
            ))}
          </View>
        ))}
        {lines.length === 0 && (
          <CardText
            variant="body"
            color="onGradientSecondary"
            fontSize={fontSize}
            style={{ paddingHorizontal: chipPadding.paddingHorizontal }}
          >
            {getText('tiers.empty')}
          </CardText>
        )}
      </View>
    </View>
  );
}

export function TierListBody({ sections, chipSize }: TierPage): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.body}>
      {sections.map((section) => (
        <TierSectionRow key={section.tier} section={section} chipSize={chipSize} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  body: { flex: 1, gap: TIER_SECTION.gap },
  section: { flexGrow: 1, flexDirection: 'row', borderRadius: RADII.card, overflow: 'hidden' },
  label: { width: TIER_SECTION.labelWidth, alignItems: 'center', justifyContent: 'center' },
  background: { position: 'absolute', inset: 0, opacity: 0.6, backgroundColor: colors.gradientSurface },
  lines: {
    flex: 1,
    justifyContent: 'center',
    gap: TIER_SECTION.chipGap,
    paddingHorizontal: TIER_SECTION.padding,
  },
  line: { flexDirection: 'row', gap: TIER_SECTION.chipGap },
  chip: { flexShrink: 1, justifyContent: 'center', borderRadius: 9, backgroundColor: colors.gradientSurface },
  justifiedChip: { flexGrow: 1 },
}));
