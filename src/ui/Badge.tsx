import { Badge as ElementsBadge } from '@rneui/themed';
import { StyleSheet } from 'react-native';
import type { StatusLabel } from '../domain/status';
import { radius, space, TONES, TYPE, useColors } from './theme';

export function Badge({ text, tone }: StatusLabel) {
  const colors = useColors();
  const { strong, soft } = TONES[tone];
  // What has lapsed gets the only solid badge, so that it is seen first.
  const [fill, ink] = tone === 'danger' ? [strong, 'onStrong' as const] : [soft, strong];
  return (
    <ElementsBadge
      value={text}
      containerStyle={styles.container}
      badgeStyle={[styles.badge, { backgroundColor: colors[fill] }]}
      textStyle={[styles.text, { color: colors[ink] }]}
    />
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  badge: { height: 'auto', borderWidth: 0, borderRadius: radius.sm, paddingVertical: 2 },
  text: { ...TYPE.caption, fontWeight: '600', paddingHorizontal: space.sm },
});
