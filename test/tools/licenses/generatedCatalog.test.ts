import { dependencies } from '../../../package.json';
import catalog from '../../../src/features/settings/services/licenses.generated.json';

it('lists every dependency; run `npm run generate:licenses` after adding one', () => {
  const listedNames = new Set(catalog.entries.map(({ name }) => name));

  const missingNames = Object.keys(dependencies).filter(
    name => !listedNames.has(name),
  );

  expect(missingNames).toEqual([]);
});

it('adds at most 80 kB to the bundle', () => {
  expect(Buffer.byteLength(JSON.stringify(catalog))).toBeLessThan(80_000);
});
