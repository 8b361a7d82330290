import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { before, describe, it } from 'node:test';

import { XcodeProject } from '@bacons/xcode';

const WIDGET_NAMES = ['FluidToday', 'NextDose', 'NextAppointment'];
const APP_GROUP = 'group.app.renday.tracker';

function runPrebuild(appleTeamId) {
  execFileSync('npx', ['expo', 'prebuild', '--clean', '--no-install'], {
    env: { ...process.env, APPLE_TEAM_ID: appleTeamId, CI: '1' },
  });
}

function listMatches(file, pattern) {
  return [...readFileSync(file, 'utf8').matchAll(pattern)].map(([, captured]) => captured).sort();
}

/** Maps each Xcode target to the products that it embeds. */
function readEmbeddedProducts() {
  const { targets } = XcodeProject.open('ios/Renday.xcodeproj/project.pbxproj').rootObject.props;
  return Object.fromEntries(
    targets.map(({ props }) => [
      props.name,
      props.buildPhases
        .filter((phase) => phase.isa === 'PBXCopyFilesBuildPhase')
        .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef.props.path)),
    ]),
  );
}

describe('with an Apple team id', () => {
  before(() => runPrebuild('ABCDE12345'));

  it('embeds the watch app in the phone app and the complication in the watch app', () => {
    assert.deepEqual(readEmbeddedProducts(), {
      Renday: ['ExpoWidgetsTarget.appex', 'RendayWatch.app'],
      ExpoWidgetsTarget: [],
      RendayWatch: ['RendayComplication.appex'],
      RendayComplication: [],
    });
  });

  for (const file of [
    'ios/Renday/Renday.entitlements',
    'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements',
    'ios/.targets/RendayWatch/generated.entitlements',
    'ios/.targets/RendayComplication/generated.entitlements',
    'targets/watch/DrinkLog.swift',
    'targets/watch-complication/FluidComplication.swift',
  ]) {
    it(`uses the shared app group in ${file}`, () => {
      assert.deepEqual(listMatches(file, /[>"](group\.[\w.]+)/g), [APP_GROUP]);
    });
  }
});

describe('with no Apple team id', () => {
  before(() => runPrebuild(undefined));

  it('embeds only the widget extension', () => {
    assert.deepEqual(readEmbeddedProducts(), { Renday: ['ExpoWidgetsTarget.appex'], ExpoWidgetsTarget: [] });
  });

  for (const name of WIDGET_NAMES) {
    it(`has the ${name} widget on both platforms`, () => {
      assert.ok(existsSync(`ios/ExpoWidgetsTarget/${name}.swift`));
      assert.ok(existsSync(`android/app/src/main/java/app/renday/tracker/widget/${name}.java`));
    });
  }

  it('has only the iOS entitlements that Renday uses', () => {
    assert.deepEqual(listMatches('ios/Renday/Renday.entitlements', /<key>(.+)<\/key>/g), [
      'com.apple.developer.healthkit',
      'com.apple.security.application-groups',
    ]);
  });

  it('explains only the iOS permissions that Renday uses', () => {
    assert.deepEqual(listMatches('ios/Renday/Info.plist', /<key>NS(\w+)UsageDescription/g), [
      'Calendars',
      'CalendarsFullAccess',
      'HealthShare',
      'HealthUpdate',
      'LocalNetwork',
    ]);
  });

  it('has an iOS privacy manifest', () => {
    assert.match(
      readFileSync('ios/Renday/PrivacyInfo.xcprivacy', 'utf8'),
      /NSPrivacyTracking<\/key>\s*<false/,
    );
  });

  it('requests only the Android permissions that Renday uses', () => {
    const requested = /<uses-permission android:name="android\.permission\.([\w.]+)"\/>/g;
    assert.deepEqual(listMatches('android/app/src/main/AndroidManifest.xml', requested), [
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_CALENDAR',
      'health.READ_BLOOD_PRESSURE',
      'health.READ_WEIGHT',
      'health.WRITE_BLOOD_PRESSURE',
      'health.WRITE_BODY_TEMPERATURE',
      'health.WRITE_HEART_RATE',
      'health.WRITE_HYDRATION',
      'health.WRITE_WEIGHT',
    ]);
  });

  it("uses Renday's Android backup rules", () => {
    assert.deepEqual(
      listMatches(
        'android/app/src/main/AndroidManifest.xml',
        /(?:fullBackupContent|dataExtractionRules)="(.+?)"/g,
      ),
      ['@xml/backup_rules', '@xml/data_extraction_rules'],
    );
  });
});
