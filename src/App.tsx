import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Platform } from './ports/platform';
import { Launcher } from './screens/launch/Launcher';
import { CrashBoundary } from './screens/shared/CrashBoundary';
import { Session } from './stores/Session';
import { SessionContext } from './stores/useSession';
import { SheetHost } from './ui/sheets/SheetHost';
import { ThemeProvider } from './ui/ThemeProvider';

export function App({ platform }: { platform: Platform }) {
  const [session] = useState(() => new Session(platform));
  useEffect(() => {
    void session.start();
    return () => void session.stop();
  }, [session]);

  const { Host: ToastHost } = platform.toasts;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <SessionContext value={session}>
          <CrashBoundary onRetry={() => void session.start()}>
            <SheetHost>
              <Launcher />
            </SheetHost>
          </CrashBoundary>
          {ToastHost && <ToastHost />}
        </SessionContext>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
