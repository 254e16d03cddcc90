import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';

interface PrivacyTopicCardProps {
  icon: IconName;
  title: string;
  /** Paragraphs separated by a blank line. */
  body: string;
}

export function PrivacyTopicCard({ icon, title, body }: PrivacyTopicCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <IconTile name={icon} />
        <AppText role="heading" variant="headline" style={styles.title}>
          {title}
        </AppText>
      </View>
      {body.split('\n\n').map((paragraph) => (
        <AppText key={paragraph} color="textSecondary">
          {paragraph}
        </AppText>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 14, gap: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
