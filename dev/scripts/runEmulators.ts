import { spawn } from 'node:child_process';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import which from 'which';
import firebaseJson from '../../firebase.json';
import { PROJECT_ID } from '../emulators/settings';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

const EMULATOR_ENVIRONMENT = {
  // Stops the Admin SDK from probing the cloud metadata address.
  METADATA_SERVER_DETECTION: 'none',
  // The default forks up to 50 worker processes in a burst of requests.
  FUNCTIONS_EMULATOR_PARALLEL: '4',
  // These two disable the version checks of the Firebase CLI.
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

/** Returns an error message for the first missing prerequisite. */
function findMissingPrerequisite(): string | undefined {
  if (!which.sync('firebase', { nothrow: true })) {
    return 'The Firebase CLI is not on PATH. Install it with "npm install --global firebase-tools@14".';
  }
  if (!which.sync('java', { nothrow: true })) {
    return 'Java is not on PATH. Install Java 17 or later, which the Firestore emulator requires.';
  }
  if (!existsSync(path.join(ROOT_DIRECTORY, firebaseJson.functions.source))) {
    return `${firebaseJson.functions.source} does not exist. Run "npm run build" first.`;
  }
  return undefined;
}

/** Writes a copy of firebase.json that binds to all interfaces, since the CLI has no host option. */
function writeLanConfig(): string {
  const config = structuredClone(firebaseJson);
  const { firestore, functions, hosting } = config.emulators;
  for (const emulator of [firestore, functions, hosting]) emulator.host = '0.0.0.0';
  // The CLI resolves paths against the directory of the configuration file.
  config.firestore.rules = path.join(ROOT_DIRECTORY, config.firestore.rules);
  config.functions.source = path.join('..', config.functions.source);
  config.hosting.public = path.join('..', config.hosting.public);

  const configPath = path.join(ROOT_DIRECTORY, '.firebase/firebase.lan.json');
  mkdirSync(path.dirname(configPath), { recursive: true });
  writeFileSync(configPath, JSON.stringify(config));
  return configPath;
}

const { values, positionals } = parseArgs({ options: { lan: { type: 'boolean' } }, allowPositionals: true });

const errorMessage = findMissingPrerequisite();
if (errorMessage) {
  console.error(`Cannot start the Firebase emulators. ${errorMessage}`);
  process.exit(1);
}

const firebaseArguments = [
  ...(positionals.length > 0
    ? ['emulators:exec', '--log-verbosity=QUIET', positionals.join(' ')]
    : ['emulators:start']),
  '--only=firestore,functions,hosting',
  `--project=${PROJECT_ID}`,
  `--config=${values.lan ? writeLanConfig() : 'firebase.json'}`,
];

const firebaseProcess = spawn('firebase', firebaseArguments, {
  cwd: ROOT_DIRECTORY,
  env: { ...process.env, ...EMULATOR_ENVIRONMENT },
  stdio: 'inherit',
  // A second signal makes the CLI exit without stopping Java. In its own process group it receives only
  // the one signal that this script forwards.
  detached: true,
});

let isStopping = false;
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => {
    if (isStopping || firebaseProcess.pid === undefined) return;
    isStopping = true;
    process.kill(-firebaseProcess.pid, 'SIGINT');
  });
}

firebaseProcess.on('exit', (exitCode) => process.exit(exitCode ?? 1));
