import {readFileSync} from 'node:fs';
import path from 'node:path';
import {fontFamilies} from '../../js/theme/fonts';
import {version} from '../../package.json';

const readProjectFile = (filePath) => readFileSync(path.resolve(__dirname, '../..', filePath), 'utf8');
const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
const infoPlist = readProjectFile('ios/Turcica/Info.plist');

it('requests only the Android permissions for billing, connectivity and haptics', () => {
  const permissions = [...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"\/>/g)].map(
    (match) => match[1],
  );
  expect(permissions).toEqual(['ACCESS_NETWORK_STATE', 'INTERNET', 'VIBRATE', 'BILLING']);
});

it('turns Android backup off', () => {
  expect(manifest).toContain('android:allowBackup="false"');
});

it.each(['file', 'database'])('excludes the %s domain from transfer between Android devices', (domain) => {
  const [, transferRules] = readProjectFile('android/app/src/main/res/xml/data_extraction_rules.xml').split(
    '<device-transfer>',
  );
  expect(transferRules).toContain(`<exclude domain="${domain}" path="."/>`);
});

it('declares no collected data in the iOS privacy manifest', () => {
  expect(readProjectFile('ios/Turcica/PrivacyInfo.xcprivacy')).toMatch(
    /NSPrivacyCollectedDataTypes<\/key>\s*<array\/>/,
  );
});

it.each(Object.values(fontFamilies))('registers the font %s on iOS', (fontFamily) => {
  expect(infoPlist).toContain(`<string>${fontFamily}.ttf</string>`);
});

it('has the version of package.json on iOS', () => {
  expect(infoPlist.match(/CFBundleShortVersionString<\/key>\s*<string>(.*)</)[1]).toBe(version);
});

it('has the version of package.json on Android', () => {
  expect(readProjectFile('android/app/build.gradle')).toContain(`versionName "${version}"`);
});
