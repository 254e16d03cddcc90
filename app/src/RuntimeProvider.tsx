import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { loadFonts } from './loadFonts';
import type { Services } from './services/services';
import { watchDeletionQueue } from './sharing/watchDeletionQueue';
import { RuntimeContext } from './store/hooks';
import { loadRuntime, type Runtime } from './store/runtime';

/** Loads the stored data and the fonts behind the splash screen, and then renders `children`. */
export function RuntimeProvider({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement | null {
  const [runtime, setRuntime] = useState<Runtime | null>(null);
  const [loadError, setLoadError] = useState<unknown>(null);

  useEffect(() => {
    void Promise.all([loadRuntime(services), loadFonts()]).then(
      ([loadedRuntime]) => setRuntime(loadedRuntime),
      (error: unknown) => {
        hideSplashScreen();
        setLoadError(error);
      },
    );
  }, [services]);

  useEffect(() => {
    if (!runtime) return;
    hideSplashScreen();
    return watchDeletionQueue(runtime);
  }, [runtime]);

  if (loadError) throw loadError;
  return runtime && <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}
