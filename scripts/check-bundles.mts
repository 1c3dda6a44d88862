// Exports the production entry for both phone platforms, and fails on development code or an oversized bundle.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 7_500_000;
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e)\//;

function checkBundle(platform: string): void {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (bundleName === undefined) throw new Error(`${directory} holds no Hermes bundle`);
  const bundlePath = join(directory, bundleName);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.includes('/index.ts')) throw new Error(`the ${platform} source map does not list /index.ts`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0)
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(', ')}`);

  const byteCount = statSync(bundlePath).size;
  if (byteCount > MAX_BUNDLE_BYTES)
    throw new Error(`the ${platform} bundle has ${byteCount} bytes, over the limit of ${MAX_BUNDLE_BYTES}`);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/`);
}

const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
execFileSync('expo', ['export', ...platformArguments, '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.example.com', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
PLATFORMS.forEach(checkBundle);
