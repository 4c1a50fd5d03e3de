import { execFileSync } from 'node:child_process';

interface ManifestElement {
  $: Record<string, string>;
}

const MEDIA_PERMISSION_PATTERN = /CAMERA|RECORD_AUDIO|EXTERNAL_STORAGE|READ_MEDIA/;

/** The native project's settings after every config plugin has run. */
const { ios, android } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  }),
)._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

test('iOS asks for no permission but the local network', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocalNetworkUsageDescription',
  ]);
});

test('Android removes the media permissions that its libraries declare', () => {
  const mediaPermissions = (manifest['uses-permission'] as ManifestElement[])
    .map(({ $ }) => `${$['android:name']} ${$['tools:node']}`)
    .filter((permission) => MEDIA_PERMISSION_PATTERN.test(permission));

  expect(mediaPermissions.sort()).toEqual(
    ['CAMERA', 'READ_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name} remove`,
    ),
  );
});

test.each([
  ['SEND', ['text/*', 'image/*']],
  ['SEND_MULTIPLE', ['image/*']],
])('Android offers the app for %s of %j', (action, expectedTypes) => {
  const filters: { action: ManifestElement[]; data: ManifestElement[] }[] =
    application.activity[0]['intent-filter'];

  const filter = filters.find(
    (entry) => entry.action[0]?.$['android:name'] === `android.intent.action.${action}`,
  );

  expect(filter?.data.map(({ $ }) => $['android:mimeType'])).toEqual(expectedTypes);
});

test('iOS shares an app group with the share extension', () => {
  expect(ios.entitlements['com.apple.security.application-groups']).toEqual([
    ios.infoPlist.AppGroupIdentifier,
  ]);
});

test('both platforms may reach an http server on the local network', () => {
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  expect(application.$['android:usesCleartextTraffic']).toBe('true');
});

test('Android does not back up the cache', () => {
  expect(application.$['android:allowBackup']).toBe('false');
});
