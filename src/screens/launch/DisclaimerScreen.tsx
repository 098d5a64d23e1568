import { StyleSheet } from 'react-native';
import { APP_NAME } from '../../domain/disclaimers';
import { Button } from '../../ui/Button';
import { HomeDrawing } from '../../ui/HomeDrawing';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Disclaimers } from '../shared/Disclaimers';
import { useChangeSettings } from '../shared/useChangeSettings';

export function DisclaimerScreen() {
  const changeSettings = useChangeSettings();
  const accept = () => changeSettings({ disclaimerAccepted: true });
  return (
    <Screen footer={<Button label="Continue" onPress={accept} />}>
      <Stack style={styles.welcome}>
        <HomeDrawing />
        <Text role="heading" variant="display" centered>
          {APP_NAME}
        </Text>
        <Text color="muted" centered>
          Log every treatment and be reminded before anything lapses. It all stays on this phone,
          with no account and no location tracking.
        </Text>
      </Stack>
      <Disclaimers />
    </Screen>
  );
}

const styles = StyleSheet.create({ welcome: { paddingTop: space.xl } });
