import { mergeValues } from './mergeValues';

const createItem = (key: string | null, fields = {}) => ({
  key,
  caption: '',
  credit: '',
  ...fields,
});
const [A, B, C, D] = [createItem('a'), createItem('b'), createItem('c'), createItem('d')];
type Item = typeof A;

function mergeItems(local: Item[], remote: Item[]) {
  const { values, conflicts } = mergeValues({
    base: { items: [A, B, C] },
    local: { items: local },
    remote: { items: remote },
  });
  return { items: values.items, conflicts };
}

describe('a list', () => {
  test("keeps one side's removal and credit, and the other's caption", () => {
    const [credited, captioned] = [
      { ...B, credit: 'Archive' },
      { ...C, caption: 'Tower' },
    ];

    expect(mergeItems([A, B, captioned], [credited, C])).toEqual({
      items: [credited, captioned],
      conflicts: [],
    });
  });

  test('combines changes to two fields of one item', () => {
    const { items } = mergeItems([{ ...A, caption: 'Tower' }], [{ ...A, credit: 'Archive' }]);

    expect(items).toEqual([{ ...A, caption: 'Tower', credit: 'Archive' }]);
  });

  test.each([
    ['local', [C, A, B], [A, B, C, D]],
    ['remote', [A, B, C, D], [C, A, B]],
  ])("keeps a %s reorder and the other side's new item", (_side, local, remote) => {
    expect(mergeItems(local, remote)).toEqual({ items: [C, D, A, B], conflicts: [] });
  });

  test('keeps every new item that has no key yet', () => {
    const added = [createItem(null, { caption: '1' }), createItem(null, { caption: '2' })];

    expect(mergeItems([A, B, C, ...added], [A, B]).items).toEqual([A, B, ...added]);
  });

  test('reports an item that one side edited and the other removed', () => {
    const edited = { ...B, caption: 'Tower' };

    expect(mergeItems([A, edited, C], [A, C]).conflicts).toMatchObject([
      { path: ['items', { index: 1 }], local: edited, remote: undefined },
    ]);
  });

  test('reports two different orders', () => {
    expect(mergeItems([B, A, C], [A, C, B]).conflicts).toMatchObject([{ path: ['items'] }]);
  });
});

describe('a field that both sides changed', () => {
  const versions = { base: { year: '1' }, local: { year: '2' }, remote: { year: '3' } };

  test('is reported with both values', () => {
    expect(mergeValues(versions).conflicts).toMatchObject([
      { path: ['year'], local: '2', remote: '3' },
    ]);
  });

  test('takes the remote value on request', () => {
    const remoteChoices = mergeValues(versions).conflicts.map(({ id }) => id);

    expect(mergeValues({ ...versions, remoteChoices }).values).toEqual(versions.remote);
  });

  test('is no conflict when the values agree', () => {
    expect(mergeValues({ ...versions, remote: versions.local }).conflicts).toEqual([]);
  });
});
