import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Signal } from '../domain/signal';
import type { Toasts, ToastTone } from '../ports/toasts';
import { Icon } from './Icon';
import { Text } from './Text';
import { FLOATING, radius, space, themedStyles } from './theme';

interface Toast {
  message: string;
  tone: ToastTone;
}

const VISIBLE_MS: Record<ToastTone, number> = { done: 2500, error: 7000 };

function ToastHost({ toasts }: { toasts: Signal<Toast> }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();

  useEffect(() => toasts.listen(setToast), [toasts]);
  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), VISIBLE_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  // At the top, where no keyboard can hide it.
  return (
    <View role="status" style={[styles.host, { top: insets.top + space.sm }]}>
      {toast && (
        <View style={[styles.toast, toast.tone === 'error' && styles.error]}>
          <Icon glyph={toast.tone === 'error' ? CircleAlert : CircleCheck} color="onStrong" />
          <Text variant="label" color="onStrong" style={styles.message}>
            {toast.message}
          </Text>
        </View>
      )}
    </View>
  );
}

/** Toasts that the app draws itself, for iOS and the browser. */
export function inAppToasts(): Toasts {
  const toasts = new Signal<Toast>();
  return {
    show: (message, tone) => toasts.emit({ message, tone }),
    Host: () => <ToastHost toasts={toasts} />,
  };
}

const useStyles = themedStyles(colors => ({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...FLOATING,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
}));
