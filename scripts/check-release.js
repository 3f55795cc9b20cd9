// Exports the release entry for iOS and Android, and checks its modules, sizes and permissions.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '../app');
const EXPO_CLI_PATH = createRequire(`${APP_DIRECTORY}/`).resolve('expo/bin/cli');

const PLATFORMS = ['ios', 'android'];
const MAX_MEGABYTES = { bytecode: 6, assets: 2.5 };
const DEV_SOURCE_PATTERN = /(^|\/)(dev|tests)\/|\.test\.js$/;

const EXPECTED_PERMISSIONS = {
  androidPermissions: [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.POST_NOTIFICATIONS',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.VIBRATE',
    'android.permission.WAKE_LOCK',
  ],
  iosBackgroundModes: ['fetch', 'processing'],
  iosEntitlements: [],
  iosUsageDescriptions: [],
};

function runExpo(args) {
  return execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: APP_DIRECTORY,
    // The bundles are never run, so any valid URL will do.
    env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    encoding: 'utf8',
  });
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function reportFailure(message) {
  console.error(`FAIL ${message}`);
  process.exitCode = 1;
}

function readPermissions() {
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
  const { android, ios } = config._internal.modResults;
  return {
    androidPermissions: android.manifest.manifest['uses-permission']
      .filter((element) => element.$['tools:node'] !== 'remove')
      .map((element) => element.$['android:name']),
    iosBackgroundModes: ios.infoPlist.UIBackgroundModes,
    iosEntitlements: Object.keys(ios.entitlements),
    iosUsageDescriptions: Object.keys(ios.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    ),
  };
}

function checkPermissions() {
  for (const [name, values] of Object.entries(readPermissions())) {
    const actual = values.toSorted();
    const expected = EXPECTED_PERMISSIONS[name];
    console.log(`${name}: ${actual.join(', ') || 'none'}`);
    if (!isDeepStrictEqual(actual, expected)) {
      reportFailure(`${name} is [${actual}]; expected [${expected}]`);
    }
  }
}

function checkModules(platform, sourceMapPath) {
  const projectSources = readJson(sourceMapPath).sources.filter(
    (source) => !source.includes('node_modules/'),
  );
  // Guards against a source map whose paths this check cannot interpret.
  if (!projectSources.some((source) => source.endsWith('/App.js'))) {
    reportFailure(`${platform} source map does not list App.js`);
  }
  for (const source of projectSources) {
    if (DEV_SOURCE_PATTERN.test(source)) reportFailure(`${platform} bundle contains ${source}`);
  }
}

function checkSize(platform, kind, filePaths) {
  const byteCount = filePaths.reduce((total, filePath) => total + statSync(filePath).size, 0);
  const megabytes = byteCount / 1e6;
  const summary = `${platform} ${kind}: ${megabytes.toFixed(2)} MB (limit ${MAX_MEGABYTES[kind]} MB)`;
  if (megabytes > MAX_MEGABYTES[kind]) reportFailure(summary);
  else console.log(summary);
}

function checkBundles(outputDirectory) {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(['export', ...platformArgs, '--source-maps', '--output-dir', outputDirectory]);

  const resolveOutputPath = (relativePath) => path.join(outputDirectory, relativePath);
  const { fileMetadata } = readJson(resolveOutputPath('metadata.json'));
  for (const platform of PLATFORMS) {
    const { bundle, assets } = fileMetadata[platform];
    const assetPaths = assets.map((asset) => resolveOutputPath(asset.path));
    checkModules(platform, resolveOutputPath(`${bundle}.map`));
    checkSize(platform, 'bytecode', [resolveOutputPath(bundle)]);
    checkSize(platform, 'assets', assetPaths);
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tideover-release-'));
try {
  checkPermissions();
  checkBundles(outputDirectory);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
