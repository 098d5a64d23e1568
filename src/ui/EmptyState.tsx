import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../domain/status';
import { IconTile, type Glyph } from './Icon';
import { Stack } from './layout';
import { Hint, Text } from './Text';
import { space } from './theme';

interface Props {
  icon: Glyph;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: Props) {
  return (
    <Stack gap="lg" style={styles.container}>
      <IconTile glyph={icon} tone={tone} size={64} />
      <Stack gap="xs" style={styles.block}>
        <Text role="heading" aria-level={2} variant="title" centered>
          {title}
        </Text>
        <Hint centered>{message}</Hint>
      </Stack>
      {children && <Stack style={styles.block}>{children}</Stack>}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: space.xxl, paddingHorizontal: space.sm },
  block: { width: '100%', maxWidth: 320 },
});
