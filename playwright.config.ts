import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 4173;

/** Set `PREVIEW_URL` to test a running `npm run dev` instead of the build in `dev/dist`. */
const previewUrl = process.env.PREVIEW_URL;

function findChromium(): string {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath =
    process.env.CHROMIUM_PATH ?? names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`None of ${names.join(', ')} is on PATH. Set CHROMIUM_PATH.`);
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${PORT}`,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `serve dev/dist --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${PORT}`,
        env: { NO_UPDATE_CHECK: '1' },
        port: PORT,
      },
});
