import { concurrently } from 'concurrently';
import which from 'which';

const PREVIEW_URL = 'http://localhost:8082';
const BUNDLE_URL = `${PREVIEW_URL}/dev/preview/index.bundle?platform=web`;

const commands = [
  { name: 'metro', command: 'npm start --silent -- --no-interactive' },
  { name: 'preview', command: 'npm run --silent preview' },
  {
    name: 'ready',
    command: `wait-on --simultaneous 1 "${BUNDLE_URL}" && echo Open the preview at ${PREVIEW_URL}`,
  },
];

if (which.sync('go', { nothrow: true })) {
  commands.push({ name: 'server', command: 'npm run --silent server' });
} else {
  console.warn(
    'Go is not on PATH, so the app runs without the account server.',
  );
}

// One process may exit alone: the app works without the server.
concurrently(commands, { prefixColors: 'auto' }).result.catch(() => {
  process.exitCode = 1;
});
