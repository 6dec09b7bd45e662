import {defineConfig} from '@playwright/test';
import {findChromium} from './support/findChromium.mjs';

export default defineConfig({
  globalSetup: './support/globalSetup.mjs',
  outputDir: '../build/e2e',
  reporter: 'list',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    launchOptions: {executablePath: findChromium()},
    locale: 'en-GB',
    timezoneId: 'Europe/Prague',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    viewport: {width: 390, height: 844},
    isMobile: true,
    hasTouch: true,
  },
  projects: [
    {name: 'tests', testMatch: '*.spec.mjs'},
    {name: 'benchmark', testMatch: 'benchmark/measure*.mjs'},
    {name: 'screenshots', testMatch: 'capture.mjs'},
  ],
});
