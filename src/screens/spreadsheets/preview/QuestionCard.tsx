import { formatDay } from '../../../domain/dateFormat';
import type { Style } from '../../../domain/importing/choices';
import type { Question } from '../../../formats/spreadsheet/rows/RowReader';
import { Card } from '../../../ui/Card';
import { ChipChoice } from '../../../ui/ChipChoice';
import { Stack } from '../../../ui/layout';
import { Hint, Text } from '../../../ui/Text';

interface Props {
  question: Question;
  answer: Style | undefined;
  onAnswer: (style: Style) => void;
}

// Whatever the user's own formats, an answer must not be as ambiguous as its question.
const WORDING = {
  dates: { noun: 'date', write: (day: string) => formatDay(day, 'MMM d, yyyy') },
  numbers: {
    noun: 'number',
    write(digits: string) {
      const [whole, thousandths] = digits.split('.');
      return thousandths ? `${whole} point ${thousandths}` : digits;
    },
  },
};

export function QuestionCard({ question: { topic, text, readings }, answer, onAnswer }: Props) {
  const wording = WORDING[topic];
  const title = `Which ${wording.noun} is ${text}?`;
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="strong">{title}</Text>
        <Hint>The file reads either way. Your answer applies to all such {topic}.</Hint>
      </Stack>
      <ChipChoice
        label={title}
        options={{
          american: wording.write(readings.american),
          european: wording.write(readings.european),
        }}
        value={answer}
        onChange={onAnswer}
      />
    </Card>
  );
}
