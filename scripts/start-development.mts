import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import concurrently from 'concurrently';

const { values: options } = parseArgs({ options: { phone: { type: 'boolean', default: false } } });

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  if (address === undefined) throw new Error('--phone needs a network interface with an external IPv4 address');
  return address;
}

const host = options.phone ? findLanAddress() : '127.0.0.1';
const port = process.env.PORT ?? '3000';

// Expo prints localhost, even with --lan.
if (options.phone) console.log(`Enter http://${host}:8081 in the development build on the phone.`);

const { result } = concurrently(
  [
    { name: 'api', command: 'npm run --silent dev --prefix server', env: { HOST: host, PORT: port } },
    {
      name: 'app',
      command: `expo start dev ${options.phone ? '--lan' : '--localhost'}`,
      // The project uses no Expo account or service.
      env: {
        EXPO_PUBLIC_API_URL: `http://${host}:${port}`,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);

await result.catch(() => {
  process.exitCode = 1;
});
