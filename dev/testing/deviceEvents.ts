import { act } from '@testing-library/react-native';
import { AppState, Dimensions, type AppStateStatus, type ScaledSize } from 'react-native';

const DEFAULT_WINDOW: ScaledSize = { width: 390, height: 844, scale: 3, fontScale: 1 };
const appStateListeners = new Set<(status: AppStateStatus) => void>();

/** Call before rendering. */
export function setWindow(overrides: Partial<ScaledSize>): void {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, ...overrides } });
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  AppState.currentState = status;
  await act(async () => {
    for (const listener of [...appStateListeners]) listener(status);
  });
}

/** Restores a 390 × 844 phone in the foreground. */
export function resetDevice(): void {
  setWindow({});
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
}
