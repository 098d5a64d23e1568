import { TextButton } from '../../ui/Button';
import { Stack } from '../../ui/layout';
import { RowLine } from '../../ui/Row';
import { Hint, Text } from '../../ui/Text';

interface Props {
  title: string;
  message: string;
  /** Leads to the step before. */
  back: { label: string; onPress: () => void };
}

export function StepHeading({ title, message, back }: Props) {
  return (
    <Stack gap="xs">
      <RowLine>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <TextButton {...back} />
      </RowLine>
      <Hint>{message}</Hint>
    </Stack>
  );
}
