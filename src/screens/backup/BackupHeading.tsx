import { StyleSheet } from 'react-native';
import { IconTile, type Glyph } from '../../ui/Icon';
import { Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { space } from '../../ui/theme';

interface Props {
  icon: Glyph;
  title: string;
  message: string;
}

export function BackupHeading({ icon, title, message }: Props) {
  return (
    <Stack gap="md" style={styles.heading}>
      <IconTile glyph={icon} size={56} />
      <Stack gap="xs" aria-live="polite">
        <Text role="heading" aria-level={2} variant="title" centered>
          {title}
        </Text>
        <Hint centered>{message}</Hint>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingTop: space.sm, paddingHorizontal: space.lg },
});
