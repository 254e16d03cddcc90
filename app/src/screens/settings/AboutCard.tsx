import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { CardGroup } from '../../components/Card';
import { Gradient } from '../../components/Gradient';
import { Icon } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { Touchable } from '../../components/Touchable';
import { APP_VERSION } from '../../config';
import { useIsNarrowLayout } from '../../hooks/layoutHooks';
import { ListRow } from '../../list-items/ListRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MAX_PINNED_FONT_SCALE, RADII } from '../../theme';
import { getText } from '../../translations/getText';

export function AboutCard(): ReactElement {
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  return (
    <CardGroup>
      <View style={[styles.about, isNarrow && styles.narrowAbout]}>
        <View style={styles.identity}>
          <Gradient style={styles.appIcon}>
            <BrandMark size={34} />
          </Gradient>
          <View style={styles.name}>
            <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
              {getText('common.appName')}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {getText('settings.version', { version: APP_VERSION })}
            </AppText>
          </View>
        </View>
        <AppText color="textSecondary">{getText('settings.about')}</AppText>
        <View style={styles.pills}>
          <Pill icon="check" label={getText('settings.noAccount')} />
          <Pill icon="check" label={getText('settings.noAnalytics')} />
          <Pill icon="check" label={getText('settings.noAds')} />
        </View>
      </View>
      <Touchable onPress={() => navigation.navigate('Privacy')}>
        <ListRow title={getText('privacy.title')} trailing={<Icon name="chevron-right" />} />
      </Touchable>
    </CardGroup>
  );
}

const styles = StyleSheet.create({
  about: { padding: 14, gap: 10 },
  narrowAbout: { paddingHorizontal: 10 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  appIcon: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
  name: { flex: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
