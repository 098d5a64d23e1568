export function databasesSuite(create) {
  describe('the Databases port', () => {
    let databases, db;
    const notes = () => db.run('select * from note', []);

    beforeEach(async () => {
      databases = create();
      db = await databases.open('log-1.sqlite');
      await db.run('create table note (text unique, amount)', []);
    });

    test('keeps values exactly, across closing', async () => {
      const rows = [
        { text: '  1234-56 ', amount: 2 ** 40 },
        { text: 'Кухня 🐜', amount: 0.5 },
        { text: '', amount: null },
      ];
      for (const { text, amount } of rows) {
        expect(await db.run('insert into note values (?, ?)', [text, amount])).toEqual([]);
      }
      await db.close();
      db = await databases.open('log-1.sqlite');
      expect(await notes()).toEqual(rows);
    });

    test("fails with SQLite's message, and can then roll back", async () => {
      await db.run('begin immediate', []);
      const insert = () => db.run('insert into note (text) values (?)', ['same']);
      await insert();
      await expect(insert()).rejects.toMatchObject({
        message: expect.stringContaining('UNIQUE constraint failed'),
      });
      await db.run('rollback', []);
      expect(await notes()).toEqual([]);
    });

    test('starts with foreign keys off', async () => {
      expect(await db.run('pragma foreign_keys', [])).toEqual([{ foreign_keys: 0 }]);
    });

    test('a closed connection runs nothing', async () => {
      await db.close();
      await expect(notes()).rejects.toBeDefined();
    });

    test('lists databases, and removes one while another is open', async () => {
      await databases.open('log-2.sqlite');
      expect((await databases.list()).sort()).toEqual(['log-1.sqlite', 'log-2.sqlite']);
      await db.close();
      await databases.remove('log-1.sqlite');
      expect(await databases.list()).toEqual(['log-2.sqlite']);
    });
  });
}
