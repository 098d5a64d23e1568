import { configure, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name } from '../../app.json';
import { deliver, tap } from './fakes/notifee';
import { phone } from './fakes/phone';
import { pause } from './pause';

configure({ asyncUtilTimeout: 20_000 });

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../index');
const getRoot = Object.fromEntries(register.mock.calls)[name];

test('the release entry saves a treatment, whose alert opens it in a restarted app', async () => {
  const user = userEvent.setup();
  const press = async (label, role = 'button') => {
    const target = await screen.findByRole(role, { name: label });
    await pause();
    await user.press(target);
  };
  const type = async (label, text) => user.paste(await screen.findByLabelText(label), text);

  const app = createElement(getRoot());
  render(app);
  await press('Continue');
  await press('Add your first property');
  await type('Name', 'Sample house');
  await press('Save');
  await screen.findByRole('button', { name: 'Add record' });
  await press('Back');

  await press('Log treatment');
  await press('Kitchen', 'checkbox');
  await press('Ants', 'radio');
  await type('Product', 'Gel bait');
  await press('Monthly', 'radio');
  await press('Save');
  await waitFor(() => expect(phone.triggers.size).toBe(1));
  expect(phone.wasAskedForNotifications).toBe(true);
  await screen.unmountAsync();

  const [alertId] = phone.triggers.keys();
  deliver(alertId);
  tap(alertId, 'closed');
  render(app);
  expect(await screen.findByRole('button', { name: 'Mark re-applied' })).toBeOnTheScreen();
  expect(screen.getByText('Gel bait')).toBeOnTheScreen();
});
