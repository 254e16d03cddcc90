import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconName } from '../components/Icon';
import { IconTile, type Tone } from '../components/IconTile';
import { Touchable } from '../components/Touchable';
import { useColors } from '../theme';
import { joinLabel } from '../translations/descriptions';
import { ListRow } from './ListRow';

interface ActionRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  hasChevron?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  onPress: () => void;
}

export function ActionRow({
  icon,
  title,
  subtitle,
  tone,
  hasChevron = false,
  isLoading = false,
  onPress,
}: ActionRowProps): ReactElement {
  const colors = useColors();
  const chevron = hasChevron && <Icon name="chevron-right" />;
  return (
    <Touchable
      aria-label={joinLabel(title, subtitle)}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
    >
      <ListRow
        leading={<IconTile name={icon} tone={tone} />}
        title={title}
        titleColor={tone === 'danger' ? 'danger' : 'text'}
        subtitle={subtitle}
        trailing={isLoading ? <ActivityIndicator color={colors.accent} /> : chevron}
      />
    </Touchable>
  );
}
