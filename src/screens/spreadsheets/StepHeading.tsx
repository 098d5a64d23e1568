import { View } from 'react-native';
import { TextButton } from '../../ui/Button';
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
    <View>
      <RowLine>
        <Text role="heading" aria-level={2} variant="title">
          {title}
        </Text>
        <TextButton {...back} />
      </RowLine>
      <Hint>{message}</Hint>
    </View>
  );
}
