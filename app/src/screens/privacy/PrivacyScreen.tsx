import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GradientHeader } from '../../components/GradientHeader';
import { Screen } from '../../components/Screen';
import { SCREEN_PADDING } from '../../theme';
import { getText } from '../../translations/getText';
import { PrivacyTopicCard } from './PrivacyTopicCard';

const TOPICS = [
  { key: 'summary', icon: 'shield-check-outline' },
  { key: 'device', icon: 'cellphone' },
  { key: 'sharing', icon: 'link-variant' },
  { key: 'voters', icon: 'account-group-outline' },
  { key: 'hosting', icon: 'cloud-outline' },
  { key: 'files', icon: 'image-outline' },
  { key: 'deletion', icon: 'trash-can-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen header={<GradientHeader leaveButton="back" title={getText('privacy.title')} />}>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SCREEN_PADDING }]}>
        {TOPICS.map(({ key, icon }) => (
          <PrivacyTopicCard
            key={key}
            icon={icon}
            title={getText(`privacy.${key}.title`)}
            body={getText(`privacy.${key}.body`)}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: SCREEN_PADDING, gap: 12 } });
