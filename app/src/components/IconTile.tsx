import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADII } from '../theme';
import { Icon, type IconName } from './Icon';

export type Tone = 'accent' | 'danger';

export function IconTile({ name, tone = 'accent' }: { name: IconName; tone?: Tone }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles[tone]]}>
      <Icon name={name} color={tone} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    borderWidth: 1,
  },
  accent: { backgroundColor: colors.accentSurface, borderColor: colors.accentBorder },
  danger: { backgroundColor: colors.dangerSurface, borderColor: colors.dangerBorder },
}));
