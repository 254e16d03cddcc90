import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme';
import { WriteFailureBanner } from './WriteFailureBanner';

interface ScreenProps {
  header: ReactNode;
  /** A scroll view or list, and optionally a footer after it. */
  children: ReactNode;
}

export function Screen({ header, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      {header}
      <WriteFailureBanner />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
