import { loadAccountServices } from './loadAccountServices';

it.each([
  [{ API_BASE_URL: 'https://api.example.com' }, 'https://api.example.com'],
  [{ API_BASE_URL: ' https://example.com/api/ ' }, 'https://example.com/api'],
  [{ API_BASE_URL: '' }, null],
  [{}, null],
])('reads the configuration %j as the address %s', (config, expected) => {
  const { createAccountServices } = loadAccountServices('ios', config);

  expect(createAccountServices().apiBaseUrl).toBe(expected);
});

it('prefers the address that the entry point passes', () => {
  const { createAccountServices } = loadAccountServices('ios', {
    API_BASE_URL: 'https://api.example.com',
  });

  const { apiBaseUrl } = createAccountServices('http://localhost:8080');

  expect(apiBaseUrl).toBe('http://localhost:8080');
});
