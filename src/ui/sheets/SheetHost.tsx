import X from 'lucide-react-native/icons/x';
import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, Platform, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { radius, space, themedStyles } from '../theme';
import { useDoubleTapGuard } from '../useDoubleTapGuard';

/** Resolves with what `close` was given, or undefined if the user dismissed the sheet. */
export type ShowSheet = <Answer = void>(
  title: string,
  render: (close: (answer?: Answer) => void) => ReactNode,
) => Promise<Answer | undefined>;

export const SheetContext = createContext<ShowSheet>(() => {
  throw new Error('Sheets need a SheetHost above them.');
});

interface Sheet {
  title: string;
  content: ReactNode;
  dismiss: () => void;
  /** Set while it fades out. Hands over the answer and makes way for the next sheet. */
  finish?: () => void;
}

/** Shows bottom sheets one at a time, in the order they were asked for. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [[sheet], setQueue] = useState<Sheet[]>([]);

  const show = useCallback<ShowSheet>((title, render) => {
    Keyboard.dismiss();
    return new Promise(resolve => {
      const close: Parameters<typeof render>[0] = answer => {
        const finish = () => {
          setQueue(queue => queue.filter(other => other.content !== content));
          resolve(answer);
        };
        setQueue(queue =>
          queue.map(other => (other.content === content ? { finish, ...other } : other)),
        );
      };
      const content = render(close);
      setQueue(queue => [...queue, { title, content, dismiss: () => close() }]);
    });
  }, []);

  return (
    <SheetContext value={show}>
      {children}
      {sheet && <SheetModal key={sheet.title} {...sheet} />}
    </SheetContext>
  );
}

// iOS cannot present anything, such as the next sheet or the camera, until a modal has gone. Only
// iOS reports that moment.
const WAITS_FOR_DISMISSAL = Platform.OS === 'ios';

function SheetModal({ title, content, dismiss, finish }: Sheet) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const guard = useDoubleTapGuard();
  useEffect(() => {
    if (!WAITS_FOR_DISMISSAL) finish?.();
  }, [finish]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={!finish}
      onRequestClose={dismiss}
      onDismiss={finish}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, guard]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={dismiss}
          style={{ flexGrow: 1, minHeight: insets.top + space.xl }}
        />
        <View
          onAccessibilityEscape={dismiss}
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="title" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton label="Close" icon={X} color="muted" onPress={dismiss} />
          </View>
          {content}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  title: { flex: 1, paddingVertical: space.sm },
}));
