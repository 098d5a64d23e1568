const TOMORROW = Date.now() + 86_400_000;

export const alertFor = (recordId, fields) => ({
  id: `${recordId}:due`,
  at: TOMORROW,
  title: 'Treatment due: Ants',
  body: 'B&B <north> · Kitchen',
  recordId,
  ...fields,
});

export const settle = () => new Promise(setImmediate);

/** `create` gives the port, and how the user refuses alerts and taps one. */
export function notificationsSuite(create) {
  describe('the Notifications port', () => {
    let notifications, refuse, tapAlert;
    beforeEach(() => void ({ notifications, refuse, tapAlert } = create()));

    test('is not permitted until asked, and follows a later refusal', async () => {
      expect(await notifications.permission()).toMatch(/^(undetermined|denied)$/);
      expect(await notifications.requestPermission()).toBe('granted');
      refuse();
      expect(await notifications.permission()).toBe('denied');
    });

    test('holds 51 alerts scheduled at once, exactly as given', async () => {
      const alerts = Array.from({ length: 50 }, (_, index) => alertFor(`record-${index}`));
      alerts.push(alertFor(null));
      await Promise.all(alerts.map(alert => notifications.schedule(alert)));
      expect(await notifications.pending()).toEqual(alerts);
    });

    test('replaces by id, and cancels only what is named', async () => {
      const moved = alertFor('a', { at: TOMORROW + 1000 });
      for (const alert of [alertFor('a'), alertFor('b'), moved])
        await notifications.schedule(alert);
      await notifications.cancel(['b:due', 'unknown']);
      await notifications.cancel([]);
      await notifications.clearDelivered();
      expect(await notifications.pending()).toEqual([moved]);
    });

    test('rejects a time that has passed, and goes on working', async () => {
      await expect(notifications.schedule(alertFor('a', { at: Date.now() }))).rejects.toThrow(
        'future',
      );
      await notifications.schedule(alertFor('b'));
      expect(await notifications.pending()).toEqual([alertFor('b')]);
    });

    test('reports the tap that launched the app, then later ones until stopped', async () => {
      const [first, second, third] = [alertFor('a'), alertFor(null), alertFor('c')];
      for (const alert of [first, second, third]) await notifications.schedule(alert);
      const opened = jest.fn();
      tapAlert(first, 'closed');
      const stop = notifications.onOpened(opened);
      await settle();
      tapAlert(second, 'in front');
      stop();
      tapAlert(third, 'in front');
      await settle();
      expect(opened.mock.calls).toEqual([['a'], [null]]);
    });
  });
}
