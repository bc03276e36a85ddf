import { groupLicenses, type PackageLicense } from './groupLicenses';

const MIT_TERMS = 'Permission is hereby granted, free of charge.';

function createPackage(name: string, ...texts: string[]): PackageLicense {
  return { name, licenseId: 'MIT', author: 'Ada Roth <ada@example.org>', texts };
}

test('copies of one licence share its text, and keep their copyright notices', () => {
  const licenses = groupLicenses([
    createPackage('b', `The MIT License (MIT)\n\nCopyright B\n\n${MIT_TERMS.replace(', ', ',\n')}`),
    createPackage('a', `MIT License\n\nCopyright A\n\n${MIT_TERMS}\n`),
  ]);

  expect(licenses).toEqual([
    { title: 'MIT License', notices: ['a: Copyright A', 'b: Copyright B'], terms: [MIT_TERMS] },
  ]);
});

test('a licence with an added clause keeps its own text', () => {
  const licenses = groupLicenses([
    createPackage('a', MIT_TERMS),
    createPackage('b', `${MIT_TERMS}\n\nName the author.`),
  ]);

  expect(licenses.map(({ terms }) => terms)).toEqual([
    [MIT_TERMS],
    [MIT_TERMS, 'Name the author.'],
  ]);
});

test('a package without a licence file is listed under the licence that it declares', () => {
  const [license] = groupLicenses([createPackage('a', MIT_TERMS), createPackage('b')]);

  expect(license?.notices).toEqual(['a', 'b: by Ada Roth']);
});

test('a licence file that only names its licence contributes its copyright notice', () => {
  const namingPackage = createPackage('b', 'Copyright B\n\nLicensed under the MIT license.');

  const [license] = groupLicenses([createPackage('a', MIT_TERMS), namingPackage]);

  expect(license?.notices).toEqual(['a', 'b: Copyright B']);
});

test.each([
  ['an unknown licence text', createPackage('a', 'GNU GENERAL PUBLIC LICENSE'), /^a has a licence/],
  ['no licence at all', { ...createPackage('a'), licenseId: undefined }, /^a has no licence file/],
])('a package with %s is refused', (_name, refusedPackage, expectedMessage) => {
  expect(() => groupLicenses([refusedPackage])).toThrow(expectedMessage);
});
