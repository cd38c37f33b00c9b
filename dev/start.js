import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import concurrently from 'concurrently';
import { runCommand } from '../server/scripts/runCommand.js';
import { copyCanvasKit } from './copyCanvasKit.js';
import { ALL_INTERFACES_HOST, loadDevConfig } from './loadDevConfig.js';
import { prepareDatabase } from './prepareDatabase.js';
import { TEST_LOGINS, TEST_PASSWORD } from './testLogins.js';

const DEV_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
const EXPO_PORT = Number(process.env.EXPO_PORT || 8081);
const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];

// Pheri uses none of Expo's online services, and without these Expo waits for them.
const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

function findNetworkAddress(host) {
  if (host !== ALL_INTERFACES_HOST) return LOOPBACK_HOSTS.includes(host) ? undefined : host;
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

function printInstructions(host, networkAddress) {
  const previewHost = host === ALL_INTERFACES_HOST || !networkAddress ? 'localhost' : host;
  const phoneInstruction = networkAddress
    ? `on the same network, open http://${networkAddress}:${EXPO_PORT} in the development build`
    : 'unavailable until this computer is on a network and HOST is unset';
  const loginLines = TEST_LOGINS.map(
    ({ name, email, role }) => `  ${role.padEnd(9)}${email.padEnd(22)}${name}`,
  );
  console.log(`
Test logins, all with the password ${TEST_PASSWORD}
${loginLines.join('\n')}

Phone (see docs/builds.md): ${phoneInstruction}
Browser preview: http://${previewHost}:${EXPO_PORT}
Press Ctrl-C to stop.
`);
}

await runCommand(async () => {
  const config = loadDevConfig(process.env);
  await prepareDatabase(config);
  copyCanvasKit();

  const networkAddress = findNetworkAddress(config.host);
  printInstructions(config.host, networkAddress);

  const expoCommand = {
    command: `expo start --dev-client --port ${EXPO_PORT} --host ${networkAddress ? 'lan' : 'localhost'}`,
    env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_DEV_API_PORT: String(config.port) },
  };
  // `raw` gives Expo the terminal, for its QR code and keyboard commands.
  const options = { cwd: DEV_DIRECTORY, raw: true, killOthersOn: ['success', 'failure'] };
  // A command that fails has printed its own error.
  await concurrently(['node server.js', expoCommand], options).result.catch(() => process.exit(1));
});
