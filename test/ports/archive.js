export function archiveSuite(create) {
  describe('the Archive port', () => {
    const ZIP = 'cache/exports/1/Baño.zip';
    let archive, files;
    const filesInZip = async () =>
      (await archive.list(ZIP)).filter(entry => !entry.isFolder).sort((a, b) => a.size - b.size);

    beforeEach(async () => {
      ({ archive, files } = create());
      await files.write('cache/in/data.json', '{}');
      await files.write('cache/in/photos/1.jpg', 'photo');
    });

    test('zips and unzips what is inside a folder, reporting progress to the end', async () => {
      const [zipping, unzipping] = [jest.fn(), jest.fn()];
      await archive.zip('cache/in', ZIP, zipping);
      expect(await filesInZip()).toEqual([
        { path: 'data.json', size: 2, isFolder: false },
        { path: 'photos/1.jpg', size: 5, isFolder: false },
      ]);
      await archive.unzip(ZIP, 'cache/new/out', unzipping);
      expect(await files.readText('cache/new/out/photos/1.jpg')).toBe('photo');
      expect(zipping).toHaveBeenLastCalledWith(1);
      expect(unzipping).toHaveBeenLastCalledWith(1);
    });

    test('replaces an existing zip', async () => {
      await archive.zip('cache/in', ZIP, () => {});
      await archive.zip('cache/in/photos', ZIP, () => {});
      expect(await filesInZip()).toEqual([{ path: '1.jpg', size: 5, isFolder: false }]);
    });

    test('lists nothing for another kind of file, or a zip cut short', async () => {
      await archive.zip('cache/in', ZIP, () => {});
      await files.write(ZIP, (await files.readBytes(ZIP)).subarray(0, 60));
      expect(await archive.list(ZIP)).toBeNull();
      expect(await archive.list('cache/in/data.json')).toBeNull();
    });
  });
}
