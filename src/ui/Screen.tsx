import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { HeaderHeightContext, HeaderShownContext } from '@react-navigation/elements';
import {
  createContext,
  useCallback,
  useContext,
  useRef,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from './layout';
import { space, themedStyles } from './theme';
import { useDoubleTapGuard } from './useDoubleTapGuard';

export type ViewHandle = ComponentRef<typeof View>;

const RevealContext = createContext<(view: ViewHandle) => void>(() => {});

/** Gives a function that scrolls the screen to one of its views. */
export const useReveal = () => useContext(RevealContext);

function ScrollingContent({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<ViewHandle>(null);
  const reveal = useCallback((view: ViewHandle) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_, y) => scroller.current?.scrollTo({ y: y - space.lg }));
  }, []);
  return (
    <ScrollView ref={scroller} tabIndex={0} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={styles.content}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

function Footer({ children }: { children: ReactNode }) {
  return <Stack style={[useStyles().footer, useDoubleTapGuard()]}>{children}</Stack>;
}

interface Props {
  /** False when a child, such as a list, scrolls by itself. */
  scrolls?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Owns the insets, the keyboard and scrolling, so that no screen has to. */
export function Screen({ scrolls = true, footer, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasHeader = useContext(HeaderShownContext);
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: hasHeader ? 0 : insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, safeArea]}>
      {/* On Android too: drawing edge to edge stops the window from resizing for the keyboard. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={hasHeader ? headerHeight : 0}
        style={styles.fill}
      >
        <View style={styles.fill}>
          {scrolls ? <ScrollingContent>{children}</ScrollingContent> : children}
        </View>
        {footer && <Footer>{footer}</Footer>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  content: { padding: space.lg, paddingBottom: space.xl, gap: space.xl },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
}));
