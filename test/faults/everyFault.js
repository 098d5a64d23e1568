import { seededRandom } from '../../dev/sampleData/random';
import { startApp } from '../support/testApp';
import { testPhone } from '../support/testPhone';
import { storedBytes } from '../support/wholeState';
import { injectFault } from './injectFault';

// One test launches the app hundreds of times, and a busy machine must not fail it.
jest.setTimeout(300_000);

/** A phone with the same storage and alerts. Every copy makes the same new ids. */
export async function copyOf(original) {
  const phone = testPhone();
  const { databases, device, files } = phone.services;
  for (const [name, text] of Object.entries(await storedBytes(original))) {
    const bytes = Buffer.from(text, 'latin1');
    if (name.endsWith('.sqlite')) databases.importFile(name, bytes);
    else await files.write(`data/photos/${name}`, bytes);
  }
  device.newId = seededRandom(1).id;
  const { pendingAlerts, wasAskedForNotifications } = original;
  return Object.assign(phone, { pendingAlerts, wasAskedForNotifications });
}

/**
 * Fails each operation of `act(phone, arm)` in turn, from its call of `arm` on, each time on a new
 * copy of `original`. `check(phone, outcome)` follows, with `done`, `rejected` or `killed`.
 */
export async function forEveryFault(original, kind, act, check) {
  for (let failAt = 0; ; failAt++) {
    const phone = await copyOf(original);
    const fault = injectFault(phone, kind, failAt);
    try {
      const acting = act(phone, fault.arm).then(
        () => 'done',
        error => {
          // The user must be told the real cause, and not a consequence of it.
          expect(error.message).toContain('disk is full');
          return 'rejected';
        },
      );
      const outcome = await Promise.race([acting, fault.killed]);
      await fault.endApp();
      await check(phone, outcome);
    } catch (error) {
      error.message = `With a ${kind} at operation ${failAt}, ${fault.struck}:\n${error.message}`;
      throw error;
    }
    if (!fault.struck) return;
  }
}

/** An `act` that launches the app, then exposes `action` and the background work after it. */
export const inTheApp = action => async (phone, arm) => {
  const app = await startApp({ phone });
  arm?.();
  await action(app).finally(app.idle);
};
