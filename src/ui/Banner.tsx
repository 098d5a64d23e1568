import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../domain/status';
import { IconButton, TextButton } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { radius, space, TONES, useColors } from './theme';

interface Props {
  tone: Tone;
  icon: Glyph;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  onDismiss?: () => void;
}

export function Banner({ tone, icon, title, message, action, onDismiss }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.banner, { backgroundColor: colors[TONES[tone].soft] }]}>
      <Icon glyph={icon} color={TONES[tone].strong} />
      <View style={[styles.body, action && styles.endsWithAction]}>
        {title && (
          <Text variant="label" style={styles.title}>
            {title}
          </Text>
        )}
        <Text variant="secondary" role={tone === 'danger' ? 'alert' : undefined} aria-live="polite">
          {message}
        </Text>
        {action && <TextButton {...action} />}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton label="Dismiss" icon={X} color="muted" onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
  },
  body: { flex: 1, gap: 2 },
  endsWithAction: { marginBottom: -space.md },
  title: { fontWeight: '600' },
  dismiss: { margin: -space.md, marginLeft: -space.sm },
});
