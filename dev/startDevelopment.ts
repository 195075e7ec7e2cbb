import { concurrently } from 'concurrently';
import which from 'which';

const commands = [
  { name: 'metro', command: 'npm start --silent -- --no-interactive' },
  { name: 'preview', command: 'npm run --silent preview' },
  { name: 'ready', command: 'npm run --silent preview:wait' },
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
