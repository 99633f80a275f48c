import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

/** Runs one of Expo's command-line tools without a network and returns its standard output. */
export function runExpoTool(toolName, toolArguments, workingDirectory = process.cwd()) {
  return execFileSync(resolve('node_modules/.bin', toolName), toolArguments, {
    cwd: workingDirectory,
    // Expo's tools behave differently when they detect Jest.
    env: {
      ...process.env,
      JEST_WORKER_ID: undefined,
      NODE_ENV: undefined,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
