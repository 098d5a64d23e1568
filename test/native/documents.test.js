import { NativeModules } from 'react-native';
import { documents } from '../../src/native/documents';
import { files } from '../../src/native/files';
import { allFiles, androidTest, isIos, phone } from './fakes/phone';

describe('picking', () => {
  beforeEach(() => void (phone.document = { name: 'Журнал 100%.csv', content: 'a,b' }));

  test('gives the name, and leaves only the copy that was asked for', async () => {
    await files.write('cache/import/picked', 'an earlier file');
    expect(await documents.pick('spreadsheet', 'cache/import/picked')).toBe('Журнал 100%.csv');
    expect(await files.readText('cache/import/picked')).toBe('a,b');
    expect(allFiles()).toHaveLength(1);
  });

  test('a cancel is no error', async () => {
    phone.document = null;
    expect(await documents.pick('backup', 'cache/picked')).toBeNull();
  });

  test('a failed copy is an error', async () => {
    phone.diskIsFull = true;
    await expect(documents.pick('backup', 'cache/picked')).rejects.toThrow('ENOSPC');
  });

  test('emptying the cache removes the copies of an app that was killed', async () => {
    const { pick, keepLocalCopy } = NativeModules.RNDocumentPicker;
    const [{ uri }] = await pick();
    await keepLocalCopy({ files: [{ uri, fileName: 'picked' }] });
    await pick();
    expect(allFiles()).toHaveLength(isIos ? 2 : 1);
    await files.remove('cache/');
    expect(allFiles()).toEqual([]);
  });
});

describe('sending', () => {
  const file = { path: 'cache/exports/1/Дом-厨房.pdf', mimeType: 'application/pdf' };
  beforeEach(() => files.write(file.path, 'report'));

  test.each(['share', 'save'])('%s hands the file over by its name, and keeps it', async action => {
    expect(await documents[action](file)).toBe(action === 'share' && !isIos ? null : true);
    expect(phone.sent).toEqual([{ name: 'Дом-厨房.pdf', content: 'report' }]);
    expect(await files.readText(file.path)).toBe('report');
  });

  test('a cancel is no error, and is reported where the system can tell', async () => {
    phone.cancelsSending = true;
    expect(await documents.save(file)).toBe(false);
    expect(await documents.share(file)).toBe(isIos ? false : null);
  });

  androidTest('a save that wrote nothing is an error', async () => {
    phone.diskIsFull = true;
    await expect(documents.save(file)).rejects.toThrow('No data was copied');
  });
});
