import { readFileSync } from 'node:fs';

import { readPackageAttribution } from '../../../tools/licenses/attributions';

it('reads the license file of a package', () => {
  const licenseFile = 'node_modules/react/LICENSE';

  const { text } = readPackageAttribution({ licenses: 'MIT', licenseFile });

  expect(text).toBe(readFileSync(licenseFile, 'utf8'));
});

it('a package with only a README gets the standard text under its publisher', () => {
  const { text } = readPackageAttribution({
    licenses: 'MIT',
    licenseFile: 'alpha/README.md',
    publisher: 'Alpha',
  });

  expect(text).toMatch(/^Copyright \(c\) Alpha\n\nPermission is hereby/);
});

it('a package without a known license is an error', () => {
  expect(() =>
    readPackageAttribution({ name: 'alpha', licenses: 'UNKNOWN' }),
  ).toThrow('alpha has no license file');
});
