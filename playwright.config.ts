import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './__tests__/support/chromium';

const PORT = 8089;
// Set it to the address of a running `npm run dev` to skip the build.
const runningApp = process.env.E2E_URL;

export default defineConfig({
  testDir: '__tests__/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  // Without a GPU a browser keeps two cores busy while the map moves, and none while a test waits.
  workers: Math.max(3, Math.floor(availableParallelism() / 2)),
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: runningApp ?? `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    // No test lasts long enough to repay optimising Skia's and SQLite's WebAssembly.
    launchOptions: chromiumOptions('--js-flags=--liftoff-only'),
  },
  webServer: runningApp
    ? undefined
    : { command: `npx tsx dev/tools/serveExport.ts ${PORT}`, port: PORT, timeout: 900_000 },
});
