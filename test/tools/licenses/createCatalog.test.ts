import { createCatalog } from '../../../tools/licenses/createCatalog';

const ALPHA = {
  name: 'alpha',
  license: 'MIT',
  text: 'MIT License\n\nCopyright (c) 2020 Alpha\nCopyright 2021 Alpha contributors\n\nPermission is\ngranted.',
};
const BETA = {
  name: 'beta',
  license: 'MIT',
  text: 'The MIT License (MIT)\r\n\r\nCopyright © Beta\r\n\r\nPermission is granted.\r\n',
};

it('stores differently wrapped copies of a license once', () => {
  expect(createCatalog([ALPHA, BETA]).texts).toEqual([
    'Permission is granted.',
  ]);
});

it('keeps every copyright line with its package', () => {
  const { entries } = createCatalog([ALPHA, BETA]);

  expect(entries.map(({ copyrights }) => copyrights)).toEqual([
    ['Copyright (c) 2020 Alpha', 'Copyright 2021 Alpha contributors'],
    ['Copyright © Beta'],
  ]);
});

it('keeps a notice of an unknown form in the license text', () => {
  const text = 'Copyright Gamma Foundation\n\nPermission is granted.';

  expect(createCatalog([{ ...ALPHA, text }]).texts).toEqual([text]);
});

it('lists two versions with the same attribution once', () => {
  expect(createCatalog([ALPHA, { ...ALPHA }]).entries).toHaveLength(1);
});

it('does not depend on the input order', () => {
  expect(createCatalog([BETA, ALPHA])).toEqual(createCatalog([ALPHA, BETA]));
});

it('sorts names regardless of case', () => {
  const { entries } = createCatalog([{ ...BETA, name: 'Beta' }, ALPHA]);

  expect(entries.map(({ name }) => name)).toEqual(['alpha', 'Beta']);
});

it('keeps a NOTICE with its entry', () => {
  const { entries } = createCatalog([{ ...ALPHA, notice: 'Layers\nremoved.' }]);

  expect(entries[0].notice).toBe('Layers removed.');
});
