import { withLocalPurchases } from '../../dev/premium/localPurchases';
import { askStore } from '../../src/actions/premium';
import { saveProperty } from '../../src/actions/properties';
import { confirmDone, deleteRecord, resumeReminder, stopReminder } from '../../src/actions/records';
import { changeSettings } from '../../src/actions/settings';
import { listProperties } from '../../src/db/properties';
import { propertyForm } from '../../src/domain/property';
import { every, startApp } from '../support/testApp';
import { testPhone } from '../support/testPhone';

const REMINDED = { interval: every('monthly') };
const reached = limit => ({ status: 'limitReached', limit });

let app;
beforeEach(async () => {
  app = await startApp({ premium: false });
  await app.addProperty();
});

const isPremium = async () => (await app.settings()).isPremium;
const addSecondProperty = () =>
  saveProperty(app, 'second', { ...propertyForm(), name: 'Sample cabin' });

test('a second property is refused', async () => {
  expect(await addSecondProperty()).toEqual(reached('properties'));
  expect(await listProperties(app.storage.db)).toHaveLength(1);
});

test('a 26th treatment is refused, while other records and edits are not', async () => {
  for (let count = 0; count < 24; count++) await app.add('treatment');
  const last = await app.add('treatment');
  expect(await app.save('treatment')).toMatchObject(reached('treatments'));
  expect(await app.records()).toHaveLength(25);
  expect(await app.edit(last.id, { notes: 'Corrected' })).toEqual({ status: 'saved' });
  expect(await app.save('sighting')).toMatchObject({ status: 'saved' });
});

describe('at 3 of 3 reminders', () => {
  let treatment, contract;
  beforeEach(async () => {
    treatment = await app.add('treatment', { ...REMINDED, date: '2026-01-01' });
    contract = await app.add('contract', { expiryDate: '2027-04-01' });
    await app.add('inspection', REMINDED);
  });
  const addFourth = () => app.save('treatment', { ...REMINDED, pestType: 'Mice' });

  test('a fourth is refused, as a new record or by an edit', async () => {
    expect(await addFourth()).toMatchObject(reached('reminders'));
    const plain = await app.add('treatment');
    expect(await app.edit(plain.id, REMINDED)).toEqual(reached('reminders'));
    expect(await app.record(plain.id)).toEqual(plain);
  });

  test('re-applying and renewing work', async () => {
    await app.add('treatment', REMINDED, { supersedes: [treatment.id] });
    await app.add('contract', {}, { supersedes: [contract.id] });
    expect([await app.status(treatment.id), await app.status(contract.id)]).toEqual([
      'superseded',
      'renewed',
    ]);
  });

  test('a re-application can be planned, and then confirmed', async () => {
    const next = await app.add(
      'treatment',
      { ...REMINDED, date: '2027-04-02' },
      { supersedes: [treatment.id] },
    );
    expect(await confirmDone(app, next.id)).toEqual({ status: 'saved' });
  });

  test('stopping one makes room, and then resuming it is refused', async () => {
    await stopReminder(app, treatment.id);
    expect(await addFourth()).toMatchObject({ status: 'saved' });
    expect(await resumeReminder(app, treatment.id)).toEqual(reached('reminders'));
  });

  test('an expired contract no longer counts', async () => {
    app.phone.setClock('2027-04-02');
    expect(await addFourth()).toMatchObject({ status: 'saved' });
  });

  test('a delete succeeds even where it reopens a fourth', async () => {
    const closing = await app.add('treatment', {}, { supersedes: [treatment.id] });
    await addFourth();
    await deleteRecord(app, closing.id);
    expect(await app.status(treatment.id)).toBe('overdue');
    expect(await app.edit(treatment.id, { notes: 'Corrected' })).toEqual({ status: 'saved' });
  });
});

describe('the store', () => {
  afterEach(() => jest.useRealTimers());

  test.each(['purchase', 'restore'])('a %s lifts the limits and keeps the data', async request => {
    const treatment = await app.add('treatment');
    expect(await askStore(app, request)).toBe('unlocked');
    expect(await addSecondProperty()).toEqual({ status: 'saved' });
    expect(await app.records()).toEqual([treatment]);
  });

  test.each([
    ['refused', { purchased: false }],
    ['refused', { purchase: async () => ({ productId: 'another_product', purchased: true }) }],
    [
      'cancelled',
      {
        purchase: async () => ({ productId: 'premium_unlock', purchased: false, cancelled: true }),
      },
    ],
    ['unavailable', { available: false }],
    ['unavailable', { purchase: () => Promise.reject(new Error('Offline')) }],
  ])('an outcome of %s changes nothing', async (outcome, answers) => {
    Object.assign(app.purchases, answers);
    expect([await askStore(app, 'purchase'), await isPremium()]).toEqual([outcome, false]);
  });

  test('a build without a store never grants premium', async () => {
    expect(await askStore({ ...app, purchases: undefined }, 'purchase')).toBe('unavailable');
  });

  test('gives up after 20 seconds, yet a late purchase still unlocks', async () => {
    jest.useFakeTimers({ doNotFake: ['performance'] });
    const { purchase } = app.purchases;
    app.purchases.purchase = () =>
      new Promise(resolve => setTimeout(() => resolve(purchase()), 25_000));
    const answered = jest.fn();
    askStore(app, 'purchase').then(answered);

    await jest.advanceTimersByTimeAsync(19_999);
    expect(answered).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(answered).toHaveBeenCalledWith('unavailable');
    expect(await isPremium()).toBe(false);
    await jest.advanceTimersByTimeAsync(5000);
    expect(await isPremium()).toBe(true);
  });

  test('the local store restores only what the settings table says was bought', async () => {
    const phone = testPhone();
    phone.services = withLocalPurchases(phone.services);
    app = await startApp({ phone, premium: false });
    expect(await askStore(app, 'restore')).toBe('refused');
    await changeSettings(app, { isPremium: true });
    expect(await askStore(app, 'restore')).toBe('unlocked');
  });
});
