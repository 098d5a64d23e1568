import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { askStore, type StoreOutcome, type StoreRequest } from '../../actions/premium';
import { useStores } from '../../stores/useStores';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/layout';
import { Hint, Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useAction } from '../shared/useAction';

const BENEFITS = [
  'Unlimited properties and treatments',
  'Reminders on everything',
  'The PDF report',
  'No ads',
];

function explain(outcome: Exclude<StoreOutcome, 'unlocked'>, request: StoreRequest): string {
  if (outcome === 'unavailable') return 'Store unavailable, try later';
  if (outcome === 'cancelled') return 'Cancelled. Nothing has changed.';
  return request === 'restore'
    ? 'No earlier purchase was found.'
    : 'The store declined the purchase. Nothing has changed.';
}

/** What Premium gives, with the buttons to buy or restore it. */
export function PremiumPitch() {
  const { context, platform } = useStores();
  const [request, setRequest] = useState<StoreRequest>();
  const [problem, setProblem] = useState<string>();
  const store = useAction('Premium was not saved', async (asked: StoreRequest) => {
    setRequest(asked);
    setProblem(undefined);
    const outcome = await askStore(context, asked);
    if (outcome === 'unlocked') platform.toasts.show('Premium unlocked', 'done');
    else setProblem(explain(outcome, asked));
  });
  const asks = (asked: StoreRequest) => ({
    busy: store.busy && request === asked,
    onPress: () => store.run(asked),
  });

  return (
    <Stack gap="md">
      <Stack gap="xs">
        {BENEFITS.map(benefit => (
          <View key={benefit} style={styles.benefit}>
            <Icon glyph={Check} color="accent" />
            <Text style={styles.benefitText}>{benefit}</Text>
          </View>
        ))}
      </Stack>
      <Hint>One purchase, no subscription.</Hint>
      {problem && (
        <Text role="alert" variant="label" color="danger">
          {problem}
        </Text>
      )}
      <Stack gap="xs">
        <Button label="Unlock Premium" {...asks('purchase')} />
        <Button label="Restore purchase" variant="plain" {...asks('restore')} />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  benefitText: { flex: 1 },
});
