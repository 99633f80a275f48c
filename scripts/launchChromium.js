import { spawnSync } from 'node:child_process';
import { chromium } from 'playwright-core';
import { InputError } from './commandLine.js';

export function launchChromium(args) {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    spawnSync('which', ['chromium'], { encoding: 'utf8' }).stdout?.trim();
  if (!executablePath) {
    throw new InputError(
      '"chromium" is not on PATH. Set CHROMIUM_PATH to Chromium, Chrome or Edge.',
    );
  }
  return chromium.launch({ executablePath, args });
}
