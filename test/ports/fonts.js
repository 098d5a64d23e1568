import fs from 'node:fs';

export function fontsSuite(create) {
  describe('the Fonts port', () => {
    test('reads every file in assets/fonts', async () => {
      const names = fs.readdirSync('assets/fonts');
      expect(names).not.toEqual([]);
      for (const name of names) {
        expect(fs.readFileSync(`assets/fonts/${name}`).equals(await create().read(name))).toBe(
          true,
        );
      }
    });

    test('fails on a file that is not there', async () => {
      await expect(create().read('Missing.ttf')).rejects.toBeDefined();
    });
  });
}
