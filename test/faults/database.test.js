import { Storage } from '../../src/db/storage';
import { backUp, restore } from '../support/backups';
import { LATER_MIGRATIONS } from '../support/laterMigrations';
import { startApp } from '../support/testApp';
import { testPhone } from '../support/testPhone';
import {
  furnish,
  relaunchAfterChangingFile,
  spoilHeader,
  storedBytes,
  wholeState,
} from '../support/wholeState';
import { copyOf, forEveryFault, inTheApp } from './everyFault';
import { FAULT_KINDS } from './injectFault';

const opening = migrations => async (phone, arm) => {
  arm?.();
  const storage = new Storage(phone.services.databases, migrations);
  await storage.open();
  await storage.close();
};

describe.each(FAULT_KINDS)('a %s', kind => {
  test('during the first launch leaves a phone on which the next one works', () =>
    forEveryFault(testPhone(), kind, opening(), async phone => {
      const app = await startApp({ phone });
      await app.add('sighting');
      expect(await app.databases.list()).toEqual(['log-1.sqlite']);
      await app.storage.close();
    }));

  test('during a migration leaves the old file or the new, and the next launch finishes', async () => {
    const app = await startApp();
    await furnish(app);
    await app.idle();
    const migrate = opening(LATER_MIGRATIONS);
    const unharmed = await copyOf(app.phone);
    await migrate(unharmed);
    const [before, after] = [await storedBytes(app.phone), await storedBytes(unharmed)];
    expect(after).not.toEqual(before);

    await forEveryFault(app.phone, kind, migrate, async phone => {
      expect([before, after]).toContainEqual(await storedBytes(phone));
      await migrate(phone);
      expect(await storedBytes(phone)).toEqual(after);
    });
  });

  test('during a restore beside a damaged database finishes it or harms nothing', async () => {
    const source = await startApp();
    await furnish(source, 'Sample cabin');
    const [zip, backedUp] = [await backUp(source), await wholeState(source)];
    const damaged = await startApp();
    await furnish(damaged);
    await relaunchAfterChangingFile(damaged, spoilHeader);
    const before = await storedBytes(damaged.phone);

    const act = inTheApp(app => restore(app, zip));
    await forEveryFault(damaged.phone, kind, act, async (phone, outcome) => {
      const app = await startApp({ phone });
      if (outcome === 'rejected') {
        expect(await storedBytes(phone)).toEqual(before);
      } else if (outcome === 'killed' && app.opening === 'damaged') {
        // Photos that had been moved in stay, because nothing is swept beside a damaged database.
        expect(await storedBytes(phone)).toMatchObject(before);
        await restore(app, zip);
        const { photos } = await wholeState(app);
        expect(Object.values(photos)).toEqual(Object.values(backedUp.photos));
        expect(await app.photoFiles()).toHaveLength(4);
      } else {
        expect(await wholeState(app)).toEqual(backedUp);
      }
      await app.storage.close();
    });
  });
});
