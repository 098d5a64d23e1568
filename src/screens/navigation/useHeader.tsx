import { useLayoutEffect, useRef } from 'react';
import { IconButton } from '../../ui/Button';
import type { Glyph } from '../../ui/Icon';
import { useStackNavigation } from './routes';

interface HeaderButton {
  label: string;
  icon: Glyph;
  onPress: () => void;
}

/** Sets the screen's title and its one header button. */
export function useHeader(title: string, button?: HeaderButton): void {
  const navigation = useStackNavigation();
  const latest = useRef(button);
  useLayoutEffect(() => {
    latest.current = button;
  });

  const { label, icon } = button ?? {};
  useLayoutEffect(() => {
    const onPress = () => latest.current?.onPress();
    navigation.setOptions({
      title,
      headerRight: label && icon ? () => <IconButton {...{ label, icon, onPress }} /> : undefined,
    });
  }, [navigation, title, label, icon]);
}
