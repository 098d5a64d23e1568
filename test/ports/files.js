const EVERY_BYTE = Uint8Array.from({ length: 256 }, (_, index) => index);
const TEXT = 'Кухня 厨房 Termidor® 🐜\r\n';

export function filesSuite(create) {
  describe('the Files port', () => {
    let files;
    beforeEach(() => void (files = create()));

    test('keeps text and bytes exactly, in folders that it creates', async () => {
      await files.write('data/a/b/Baño 100%.txt', TEXT);
      await files.write('cache/c/bytes', EVERY_BYTE.subarray(1));
      expect(await files.readText('data/a/b/Baño 100%.txt')).toBe(TEXT);
      expect([...(await files.readBytes('cache/c/bytes'))]).toEqual([...EVERY_BYTE].slice(1));
    });

    test('reads a byte that is not UTF-8 as the replacement character', async () => {
      await files.write('cache/latin1', Uint8Array.of(0x61, 0xf1, 0x6f));
      expect(await files.readText('cache/latin1')).toBe('a\ufffdo');
    });

    test('write replaces, and append adds', async () => {
      await files.write('cache/file', 'a longer text');
      await files.write('cache/file', '');
      await files.append('cache/file', 'é');
      await files.append('cache/file', Uint8Array.of(0x21));
      expect(await files.readText('cache/file')).toBe('é!');
    });

    describe.each(['copy', 'move'])('%s', action => {
      test('creates the folder, also for several files at once', async () => {
        const names = ['one', 'two'];
        for (const name of names) await files.write(`cache/from/${name}`, name);
        await Promise.all(
          names.map(name => files[action](`cache/from/${name}`, `data/a/b/${name}`)),
        );
        expect(await files.readText('data/a/b/two')).toBe('two');
        expect((await files.list('cache/from')).sort()).toEqual(action === 'copy' ? names : []);
      });

      test('replaces the target', async () => {
        await files.write('data/target', 'old');
        await files.write('cache/source', 'new');
        await files[action]('cache/source', 'data/target');
        expect(await files.readText('data/target')).toBe('new');
      });

      test('fails on a missing source, and leaves the target', async () => {
        await files.write('data/target', 'old');
        await expect(files[action]('cache/missing', 'data/target')).rejects.toBeDefined();
        expect(await files.readText('data/target')).toBe('old');
      });
    });

    test('removes a file, or the whole cache and nothing else', async () => {
      for (const path of ['data/kept', 'data/gone', 'cache/a/b']) await files.write(path, 'x');
      await files.remove('data/gone');
      await files.remove('cache/');
      expect(await files.list('data/')).toEqual(['kept']);
      expect(await files.list('cache/')).toEqual([]);
    });

    test('describes a file', async () => {
      await files.write('data/folder/a #1.jpg', 'abc');
      expect(await files.size('data/folder/a #1.jpg')).toBe(3);
      expect(await files.size('data/folder')).toBeNull();
      expect(await files.imageUri('data/folder/a #1.jpg')).toMatch(
        /^file:\/\/\/.*\/a%20%231\.jpg$/,
      );
      expect(await files.sha256('data/folder/a #1.jpg')).toBe(
        'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
      );
    });

    test('a missing file is an error only to read', async () => {
      await files.remove('data/missing');
      expect(await files.size('data/missing')).toBeNull();
      expect(await files.imageUri('data/missing')).toBeNull();
      expect(await files.list('data/missing')).toEqual([]);
      await expect(files.readBytes('data/missing')).rejects.toBeDefined();
    });
  });
}
