import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

export const DOUBLE_TAP_MS = 400;

const UNTOUCHABLE = StyleSheet.create({ view: { pointerEvents: 'none' } }).view;

/**
 * A style that ignores touches for a moment after a view appears, or its screen returns. Otherwise the
 * second half of a double tap would press whatever came up under the finger, such as Save or Delete.
 */
export function useDoubleTapGuard() {
  const navigation = useContext(NavigationContext);
  const [isGuarding, setGuarding] = useState(true);
  useEffect(() => navigation?.addListener('focus', () => setGuarding(true)), [navigation]);
  useEffect(() => {
    if (!isGuarding) return;
    const timer = setTimeout(() => setGuarding(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [isGuarding]);
  return isGuarding && UNTOUCHABLE;
}
