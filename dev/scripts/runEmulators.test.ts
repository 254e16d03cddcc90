import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

let binDirectory;

beforeEach(() => {
  binDirectory = mkdtempSync(path.join(tmpdir(), 'rankshape-bin-'));
});

afterEach(() => rmSync(binDirectory, { recursive: true }));

/** Runs the script with a PATH that holds only the shell scripts in `scriptsByName`. */
function runScript(scriptsByName) {
  for (const [name, script] of Object.entries(scriptsByName)) {
    writeFileSync(path.join(binDirectory, name), `#!/bin/sh\n${script}`, { mode: 0o755 });
  }
  const nodeArguments = ['--import', 'tsx', path.join(__dirname, 'runEmulators.ts')];
  return spawnSync(process.execPath, nodeArguments, { env: { PATH: binDirectory }, encoding: 'utf8' });
}

test('fails with a message when the Firebase CLI is missing', () => {
  const { status, stderr } = runScript({ java: '' });

  expect(stderr).toContain('The Firebase CLI is not on PATH');
  expect(status).toBe(1);
});

test('fails with a message when Java is missing', () => {
  const { status, stderr } = runScript({ firebase: '' });

  expect(stderr).toContain('Java is not on PATH');
  expect(status).toBe(1);
});
