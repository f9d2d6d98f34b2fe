// Assertions on the native projects that check-native.sh generated in the working directory.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { describe, it } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

function readPlist(filePath: string) {
  return plist.parse(readFileSync(`ios/Duskway/${filePath}`, 'utf8'));
}

function resolveAutolinking(platform: 'apple' | 'android'): string {
  const args = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
  return execFileSync('npx', args, { encoding: 'utf8' });
}

async function readStringNames(filePath: string): Promise<string[]> {
  const { resources } = await AndroidConfig.Resources.readResourcesXMLAsync({ path: filePath });
  return (resources.string ?? []).map(({ $ }) => $.name).filter((name) => name.startsWith('vpn_'));
}

for (const apiUrl of ['', 'http://api.example']) {
  it(`refuses to configure a build with EXPO_PUBLIC_API_URL="${apiUrl}"`, () => {
    const env = { ...process.env, EXPO_PUBLIC_API_URL: apiUrl };
    const result = spawnSync('npx', ['expo', 'config'], { env, encoding: 'utf8' });

    assert.notEqual(result.status, 0);
    assert.match(result.stderr, /EXPO_PUBLIC_API_URL/);
  });
}

describe('iOS', () => {
  it('has the VPN and Wi-Fi entitlements and no other', () => {
    assert.deepEqual(
      { ...readPlist('Duskway.entitlements') },
      {
        'com.apple.developer.networking.vpn.api': ['allow-vpn'],
        'com.apple.developer.networking.wifi-info': true,
      },
    );
  });

  it('declares no permission prompt except that of the development launcher', () => {
    const keys = Object.keys(readPlist('Info.plist')).filter((key) => /UsageDescription/.test(key));

    assert.deepEqual(keys, ['NSLocalNetworkUsageDescription']);
  });

  it('requires HTTPS, also on the local network', () => {
    assert.deepEqual(
      { ...readPlist('Info.plist').NSAppTransportSecurity },
      { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: false },
    );
  });

  it('allows HTTP on the local network in the development variant', () => {
    const env = { ...process.env, APP_VARIANT: 'development', EXPO_PUBLIC_API_URL: '' };
    const args = ['expo', 'config', '--type', 'introspect', '--json'];
    const output = execFileSync('npx', args, { env, encoding: 'utf8' });

    const { NSAppTransportSecurity } = JSON.parse(output).ios.infoPlist;
    assert.equal(NSAppTransportSecurity.NSAllowsLocalNetworking, true);
  });

  it('targets iPhone and iPad', () => {
    const project = readFileSync('ios/Duskway.xcodeproj/project.pbxproj', 'utf8');

    assert.match(project, /TARGETED_DEVICE_FAMILY = "1,2"/);
  });

  it('declares no tracking in the privacy manifest', () => {
    assert.equal(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
  });

  it('gives the reason for using UserDefaults in the privacy manifest', () => {
    const [userDefaults] = readPlist('PrivacyInfo.xcprivacy').NSPrivacyAccessedAPITypes;

    assert.deepEqual(userDefaults.NSPrivacyAccessedAPITypeReasons, ['CA92.1']);
  });

  it('contacts no update server', () => {
    assert.equal(readPlist('Supporting/Expo.plist').EXUpdatesEnabled, false);
  });

  it('autolinks both local modules', () => {
    const resolution = resolveAutolinking('apple');

    assert.match(resolution, /"Ikev2VpnModule"/);
    assert.match(resolution, /"AppStoreBillingModule"/);
  });
});

describe('Android', async () => {
  const manifest = await readAndroidManifestAsync('android/app/src/main/AndroidManifest.xml');

  it('requests only the permissions that the app uses', async () => {
    // The manifests inside Maven artifacts are merged by Gradle alone; see docs/release.md.
    const libraryPaths = globSync(
      '{modules/*,node_modules/*,node_modules/@*/*}/android/src/main/AndroidManifest.xml',
    );
    const libraries = await Promise.all(libraryPaths.map(readAndroidManifestAsync));
    const entries = [manifest, ...libraries].flatMap(
      (file) => file.manifest['uses-permission'] ?? [],
    );
    const requested = new Set(entries.map(({ $ }) => $['android:name']));
    for (const { $ } of entries) {
      if ($['tools:node'] === 'remove') requested.delete($['android:name']);
    }

    assert.deepEqual([...requested].sort(), [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  it('excludes the app data from backups and device transfer', () => {
    const { $: attributes } = getMainApplicationOrThrow(manifest);

    assert.equal(attributes['android:allowBackup'], 'false');
    assert.equal(attributes['android:dataExtractionRules'], '@xml/no_data_extraction');
  });

  for (const flag of ['firebase_messaging_auto_init_enabled', 'expo.modules.updates.ENABLED']) {
    it(`sets ${flag} to false`, () => {
      assert.equal(getMainApplicationMetaDataValue(manifest, flag), 'false');
    });
  }

  it('requires HTTPS in release builds', () => {
    const { $: attributes } = getMainApplicationOrThrow(manifest);

    assert.notEqual(attributes['android:usesCleartextTraffic'], 'true');
  });

  it('allows HTTP in debug builds', () => {
    const debugManifest = readFileSync('android/app/src/debug/AndroidManifest.xml', 'utf8');

    assert.match(debugManifest, /android:usesCleartextTraffic="true"/);
  });

  it('requires Android 13', () => {
    assert.match(readFileSync('android/gradle.properties', 'utf8'), /^android.minSdkVersion=33$/m);
  });

  it('has every string of the VPN module in the default set and in each language', async () => {
    const expected = await readStringNames(
      'modules/ikev2-vpn/android/src/main/res/values/strings.xml',
    );
    const filePaths = globSync('android/app/src/main/res/values*/strings.xml');

    assert.equal(filePaths.length, globSync('modules/ikev2-vpn/locales/*.json').length + 1);
    for (const filePath of filePaths) {
      assert.deepEqual(await readStringNames(filePath), expected, filePath);
    }
  });

  it('autolinks both local modules', () => {
    const resolution = resolveAutolinking('android');

    assert.match(resolution, /"app.duskway.ikev2.Ikev2VpnModule"/);
    assert.match(resolution, /"app.duskway.billing.PlayBillingModule"/);
  });
});
