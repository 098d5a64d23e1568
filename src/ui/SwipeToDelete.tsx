import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, PanResponder, View } from 'react-native';
import { Icon } from './Icon';
import { space, themedStyles } from './theme';

const START_DISTANCE = 12;
const DELETE_DISTANCE = 80;

interface Props {
  /** Should ask first: the row springs back either way. */
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: Props) {
  const styles = useStyles();
  const latestOnDelete = useRef(onDelete);
  useEffect(() => {
    latestOnDelete.current = onDelete;
  });

  const [offset] = useState(() => new Animated.Value(0));
  const [{ panHandlers }] = useState(() => {
    const springBack = () =>
      Animated.spring(offset, { toValue: 0, bounciness: 0, useNativeDriver: false }).start();
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) =>
        dx < -START_DISTANCE && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderTerminationRequest: () => false,
      onPanResponderMove: (_, { dx }) => offset.setValue(Math.min(dx, 0)),
      onPanResponderTerminate: springBack,
      onPanResponderRelease(_, { dx }) {
        springBack();
        if (dx < -DELETE_DISTANCE) latestOnDelete.current();
      },
    });
  });

  return (
    <View>
      <View style={styles.behind}>
        <Icon glyph={Trash} color="onStrong" size={24} />
      </View>
      <Animated.View {...panHandlers} style={[styles.row, { transform: [{ translateX: offset }] }]}>
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  // Inset by a point, or its color would fringe the card's rounded corners.
  behind: {
    position: 'absolute',
    inset: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    borderRadius: space.lg,
    backgroundColor: colors.danger,
  },
  row: { backgroundColor: colors.surface, userSelect: 'none' },
}));
