import { XMLParser, XMLValidator } from 'fast-xml-parser';
import fs from 'node:fs';
import path from 'node:path';
import { name } from '../../app.json';
import { packages } from '../../package-lock.json';
import { PALETTES } from '../../src/ui/theme';
import { androidTest, iosTest, isIos } from './fakes/phone';

const ANDROID = 'android/app/src';
const IOS = `ios/${name}`;

const read = file => fs.readFileSync(file, 'utf8');
const parse = file =>
  new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' }).parse(read(file));

function filesIn(folder, pattern) {
  const names = fs.existsSync(folder) ? fs.readdirSync(folder, { recursive: true }) : [];
  return names.filter(file => pattern.test(file)).map(file => path.join(folder, file));
}

const libraries = Object.keys(packages).filter(folder => folder && fs.existsSync(folder));

function permissionsIn(file) {
  const { manifest } = parse(file);
  return [manifest['uses-permission'] ?? [], manifest['uses-permission-sdk-23'] ?? []]
    .flat()
    .map(element => ({
      name: element['android:name'].replace('android.permission.', ''),
      isRemoval: element['tools:node'] === 'remove',
      file,
    }));
}

const ours = ['main', 'release'].flatMap(set =>
  permissionsIn(`${ANDROID}/${set}/AndroidManifest.xml`),
);

androidTest('a release keeps only the permissions that alerts need', () => {
  const kept = ours.filter(({ isRemoval }) => !isRemoval);
  expect(kept.map(permission => permission.name).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

androidTest('each permission that a library brings is kept on purpose or removed', () => {
  const brought = libraries
    .flatMap(library => [`${library}/android/src/main`, `${library}/ReactAndroid/src/main`])
    .flatMap(folder => filesIn(folder, /AndroidManifest\w*\.xml$/))
    .flatMap(permissionsIn);
  const decided = ours.map(permission => permission.name);
  expect(brought.map(permission => permission.name)).toContain('INTERNET');
  expect(brought.filter(permission => !decided.includes(permission.name))).toEqual([]);
});

androidTest("the app's files are kept out of Google's backup", () => {
  const { application } = parse(`${ANDROID}/main/AndroidManifest.xml`).manifest;
  expect(application['android:allowBackup']).toBe('false');
  const rules = parse(
    `${ANDROID}/main/res/${application['android:dataExtractionRules'].slice(1)}.xml`,
  );
  const { exclude } = rules['data-extraction-rules']['cloud-backup'];
  expect(exclude.map(({ domain }) => domain)).toEqual(
    expect.arrayContaining(['root', 'file', 'database']),
  );
});

iosTest('the app can ask for the camera and photos, and nothing else', () => {
  expect(read(`${IOS}/Info.plist`).match(/\w+(?=UsageDescription)/g)).toEqual([
    'NSCamera',
    'NSPhotoLibrary',
  ]);
});

iosTest("the privacy manifest covers each kind of API in the libraries' own", () => {
  const kindsIn = file => read(file).match(/NSPrivacyAccessedAPICategory\w+/g) ?? [];
  const used = libraries
    .flatMap(library => filesIn(`${library}/ios`, /\.xcprivacy$/))
    .flatMap(kindsIn);
  expect(used).not.toEqual([]);
  expect(kindsIn(`${IOS}/PrivacyInfo.xcprivacy`)).toEqual(expect.arrayContaining(used));
});

test("the project's XML is well formed", () => {
  const files = filesIn(isIos ? IOS : ANDROID, /\.(xml|plist|xcprivacy)$/);
  expect(files).not.toEqual([]);
  expect(files.filter(file => XMLValidator.validate(read(file)) !== true)).toEqual([]);
});

test('native code starts the registered component, and in debug builds the dev entry', () => {
  const source = filesIn(isIos ? IOS : ANDROID, /\.(kt|swift)$/)
    .map(read)
    .join();
  expect(source).toContain(`"${name}"`);
  const [, debugEntry] = /(?:forBundleRoot:|jsMainModulePath =) "(.+?)"/.exec(source);
  expect(read(`${debugEntry}.js`)).toContain('withLocalPurchases');
});

function iosColor(asset, scheme) {
  const { colors } = JSON.parse(read(`${IOS}/Images.xcassets/${asset}.colorset/Contents.json`));
  const { red, green, blue } = colors[scheme === 'dark' ? 1 : 0].color.components;
  return `#${red}${green}${blue}`.replaceAll('0x', '');
}

function androidColor(role, scheme) {
  const { resources } = parse(
    `${ANDROID}/main/res/values${scheme === 'dark' ? '-night' : ''}/colors.xml`,
  );
  return resources.color.find(color => color.name === role)['#text'];
}

test.each(['light', 'dark'])("the launch screen and dialogs have the theme's %s colors", scheme => {
  const colors = isIos
    ? { ground: iosColor('Ground', scheme), accent: iosColor('AccentColor', scheme) }
    : { ground: androidColor('ground', scheme), accent: androidColor('accent', scheme) };
  expect(PALETTES[scheme]).toMatchObject(colors);
});
