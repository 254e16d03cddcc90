import concurrently from 'concurrently';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { toString as renderQrCode } from 'qrcode';
import { EMULATOR_HOST } from '../emulators/settings';
import { getEmulatorConfig } from '../preview/emulatorConfig';

const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

/** Stops Expo CLI's account lookups, telemetry and DevTools download. */
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

function getLanHost(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const host =
    process.env.LAN_HOST ?? addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!host)
    throw new Error(
      'No network interface has an external IPv4 address. Set LAN_HOST to the address of this computer.',
    );
  return host;
}

/** Returns the variables that point the production entry point at the emulators on `host`. */
function getPhoneEnvironment(host: string): Record<string, string | number> {
  const { projectId, apiKey, voterOrigin, emulator } = getEmulatorConfig(host);
  return {
    ...EXPO_ENVIRONMENT,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId,
    EXPO_PUBLIC_FIREBASE_API_KEY: apiKey,
    EXPO_PUBLIC_VOTER_ORIGIN: voterOrigin,
    EXPO_PUBLIC_EMULATOR_HOST: emulator.host,
    EXPO_PUBLIC_EMULATOR_FIRESTORE_PORT: emulator.firestorePort,
    EXPO_PUBLIC_EMULATOR_FUNCTIONS_PORT: emulator.functionsPort,
  };
}

async function startDevelopment(isLan: boolean): Promise<void> {
  const host = isLan ? getLanHost() : EMULATOR_HOST;
  const phoneUrl = `exp://${host}:${METRO_PORT}`;
  console.log(`
Browser preview  http://${host}:${PREVIEW_PORT}
Sample data      http://${host}:${PREVIEW_PORT}/?scenario=evaluations
Phone (Expo Go)  ${phoneUrl}
Voter pages      ${getEmulatorConfig(host).voterOrigin}/v/…
`);
  if (isLan) console.log(await renderQrCode(phoneUrl, { type: 'terminal', small: true }));

  const emulatorCommand = `npm run --silent build && npm run --silent emulators${isLan ? ' -- --lan' : ''}`;
  const { commands, result } = concurrently(
    [
      { name: 'emulators', command: emulatorCommand },
      {
        name: 'phone',
        command: `expo start --port ${METRO_PORT}`,
        cwd: 'app',
        env: getPhoneEnvironment(host),
      },
      { name: 'preview', command: `expo start --port ${PREVIEW_PORT}`, cwd: 'dev', env: EXPO_ENVIRONMENT },
    ],
    { prefixColors: ['yellow', 'cyan', 'green'] },
  );
  commands[0]?.close.subscribe(({ exitCode }) => {
    if (exitCode === 1)
      console.log('The emulators are not running, so sharing will fail. Rating still works.');
  });
  // Each command has already printed its own error.
  await result.catch(() => process.exit(1));
}

const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
void startDevelopment(values.lan);
