// Generates the iOS and Android projects in a temporary copy and checks what the config plugins
// wrote. It needs neither platform's SDK, and compiles nothing.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { WIDGET_NAME } from '../src/services/widget';

const PROJECT_FILES = ['app.config.ts', 'package.json', 'assets'];
const APP_GROUP = 'group.app.deskglow';

/** Those of the app's own manifest. Gradle later merges in the libraries' permissions. */
const ANDROID_PERMISSIONS = [
  'INTERNET',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

/** Libraries request these, so the manifest must remove them during the merge. */
const REMOVED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_VISUAL_USER_SELECTED',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

/** expo-dev-client adds this key, and its build phase removes it from a release. */
const IOS_DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

const projectDirectory = mkdtempSync(join(tmpdir(), 'deskglow-native-'));

function readProjectFile(path: string): string {
  return readFileSync(join(projectDirectory, path), 'utf8');
}

function assertFileIncludes(path: string, expectedText: string): void {
  assert.ok(readProjectFile(path).includes(expectedText), `${path} lacks "${expectedText}".`);
}

function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map(match => match[1] ?? '').sort();
}

function generateProjects(): void {
  for (const path of PROJECT_FILES) cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'), 'junction');
  execFileSync(
    process.execPath,
    [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: projectDirectory,
      env: { ...process.env, CI: '1' },
      stdio: 'inherit',
    }
  );
}

function checkAndroidProject(): void {
  const manifestPath = 'android/app/src/main/AndroidManifest.xml';
  const tags = readProjectFile(manifestPath).match(/<uses-permission [^>]+>/g) ?? [];
  const listPermissions = (isRemoved: boolean): string[] =>
    listMatches(
      tags.filter(tag => tag.includes('tools:node="remove"') === isRemoved).join(),
      /android:name="(?:android\.permission\.)?([\w.]+)"/g
    );
  assert.deepEqual(listPermissions(false), ANDROID_PERMISSIONS);
  assert.deepEqual(listPermissions(true), REMOVED_ANDROID_PERMISSIONS);

  assertFileIncludes(manifestPath, 'android:allowBackup="false"');
  assertFileIncludes(manifestPath, '@xml/secure_store_data_extraction_rules');
  assertFileIncludes(manifestPath, 'android:scheme="deskglow"');
  assertFileIncludes(manifestPath, `<receiver android:name=".widget.${WIDGET_NAME}"`);
  assertFileIncludes(
    `android/app/src/main/java/app/deskglow/widget/${WIDGET_NAME}.java`,
    'extends RNWidgetProvider'
  );
}

function checkIosProject(): void {
  const widgetPath = `ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`;
  assertFileIncludes(widgetPath, '.supportedFamilies([.systemLarge])');
  assertFileIncludes('ios/Deskglow.xcodeproj/project.pbxproj', 'product-type.app-extension');
  assertFileIncludes('ios/Deskglow/Deskglow.entitlements', APP_GROUP);
  assertFileIncludes('ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements', APP_GROUP);

  const infoPlist = readProjectFile('ios/Deskglow/Info.plist');
  assert.deepEqual(
    listMatches(infoPlist, /<key>(\w+UsageDescription)<\/key>/g),
    [...IOS_USAGE_KEYS, IOS_DEVELOPMENT_USAGE_KEY].sort()
  );
  for (const language of ['en', 'vi']) {
    const { ios: texts } = JSON.parse(readProjectFile(`assets/locales/${language}.json`)) as {
      ios: Record<string, string>;
    };
    const stringsPath = `ios/Deskglow/Supporting/${language}.lproj/InfoPlist.strings`;
    for (const key of IOS_USAGE_KEYS) assertFileIncludes(stringsPath, `${key} = "${texts[key]}"`);
  }
}

try {
  generateProjects();
  checkAndroidProject();
  checkIosProject();
  console.log('Both projects have the widget, and only the expected permissions.');
} finally {
  rmSync(projectDirectory, { recursive: true, force: true });
}
