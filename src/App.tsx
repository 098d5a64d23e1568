import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Platform } from './ports/platform';
import { Launcher } from './screens/launch/Launcher';
import { CrashBoundary } from './screens/shared/CrashBoundary';
import { RootStore } from './stores/RootStore';
import { StoresContext } from './stores/useStores';
import { SheetHost } from './ui/sheets/SheetHost';
import { ThemeProvider } from './ui/ThemeProvider';

export function App({ platform }: { platform: Platform }) {
  const [stores] = useState(() => new RootStore(platform));
  useEffect(() => {
    void stores.start();
    return () => void stores.stop();
  }, [stores]);

  const { Host: ToastHost } = platform.toasts;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <StoresContext value={stores}>
          <CrashBoundary onRetry={() => void stores.start()}>
            <SheetHost>
              <Launcher />
            </SheetHost>
          </CrashBoundary>
          {ToastHost && <ToastHost />}
        </StoresContext>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
