import {
  createContext,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

export const SetModalCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** Renders modals above `children`, and hides `children` from screen readers while one is open. */
export function ModalHost({ children }: { children: ReactNode }): ReactElement {
  const [modalCount, setModalCount] = useState(0);
  return (
    <SetModalCountContext value={setModalCount}>
      <Portal.Host>
        <View aria-hidden={modalCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
    </SetModalCountContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
