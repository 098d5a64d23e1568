import { useContext, useMemo } from 'react';
import { Button, type ButtonProps } from '../Button';
import { Stack } from '../layout';
import { Text } from '../Text';
import { OptionList, type Choices, type Option } from './OptionList';
import { SheetBody } from './SheetBody';
import { SheetContext, type ShowSheet } from './SheetHost';

interface Question<Value> {
  title: string;
  message: string;
  answers: (Pick<ButtonProps, 'label' | 'variant'> & { value: Value })[];
}

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

function sheetsOver(show: ShowSheet) {
  const ask = <const Value,>({ title, message, answers }: Question<Value>) =>
    show<Value>(title, close => (
      <SheetBody>
        <Text color="muted">{message}</Text>
        <Stack>
          {answers.map(({ value, ...button }) => (
            <Button key={button.label} {...button} onPress={() => close(value)} />
          ))}
        </Stack>
      </SheetBody>
    ));

  const confirm = async ({ confirmLabel, cancelLabel, destructive, ...text }: Confirmation) => {
    const answer = await ask({
      ...text,
      answers: [
        { value: true, label: confirmLabel, variant: destructive ? 'destructive' : 'primary' },
        { value: false, label: cancelLabel ?? 'Cancel', variant: 'plain' },
      ],
    });
    return answer === true;
  };

  const confirmDelete = (what: string, message: string) =>
    confirm({ title: `Delete ${what}?`, message, confirmLabel: 'Delete', destructive: true });

  const choose = <Value,>({ title, ...choices }: Choices<Value> & { title: string }) =>
    show<Option<Value>>(title, close => <OptionList {...choices} onChoose={close} />);

  /** Runs the action that the user picks. */
  const menu = (title: string, options: Option<() => void>[]) =>
    void choose({ title, options }).then(choice => choice?.value());

  return { show, ask, confirm, confirmDelete, choose, menu };
}

/** Questions to the user. A dismissed sheet answers undefined, or for `confirm`, false. */
export function useSheets() {
  const show = useContext(SheetContext);
  return useMemo(() => sheetsOver(show), [show]);
}
