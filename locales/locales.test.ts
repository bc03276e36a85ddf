import { resources } from '.';

function listPlaceholders(value: unknown, path = ''): string[] {
  if (typeof value === 'string') {
    return [...new Set(value.match(/{{\w+/g))].map((placeholder) => `${path} ${placeholder}`);
  }
  return Object.entries(value as object).flatMap(([key, child]) =>
    listPlaceholders(child, `${path}.${key}`),
  );
}

test('German and English texts use the same placeholders', () => {
  expect(listPlaceholders(resources.de).sort()).toEqual(listPlaceholders(resources.en).sort());
});
