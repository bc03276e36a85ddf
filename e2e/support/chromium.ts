import { existsSync } from 'node:fs';

import type { LaunchOptions } from '@playwright/test';

const CHROMIUM_PATHS = [
  '/usr/bin/chromium-headless-shell',
  '/usr/bin/chromium',
  '/usr/bin/chromium-browser',
  '/usr/bin/google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? CHROMIUM_PATHS.find(existsSync),
  args: [
    // MapLibre needs WebGL, which SwiftShader provides without a GPU.
    '--use-angle=swiftshader',
    '--enable-unsafe-swiftshader',
    // Compositing the whole page through SwiftShader takes several times the CPU time.
    '--disable-gpu-compositing',
    // The pages of a context share one renderer, and with it the compiled bundle.
    '--process-per-site',
    '--autoplay-policy=no-user-gesture-required',
  ],
};
