import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directories = [];

afterAll(() => {
  for (const directory of directories) rmSync(directory, { recursive: true });
});

/** Runs `scripts/<scriptName>.js` as npm does from a new `directory` that holds `files`. */
export function runPackageCommand(scriptName, commandArguments, files) {
  const directory = mkdtempSync(path.join(tmpdir(), 'crosscheck-'));
  directories.push(directory);
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(path.join(directory, name), content);
  }
  const result = spawnSync(
    process.execPath,
    ['--no-warnings', `scripts/${scriptName}.js`, ...commandArguments],
    {
      encoding: 'utf8',
      env: { ...process.env, INIT_CWD: directory },
    },
  );
  return { ...result, directory };
}
