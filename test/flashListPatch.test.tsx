import '@shopify/flash-list/jestSetup';

import { act, render } from '@testing-library/react-native';
import { createRef, startTransition, Suspense, use, useImperativeHandle, useState } from 'react';
import { Text } from 'react-native';

// jestSetup supplies the measurements. Its own replacement of FlashList is undefined in 2.0.2.
const { FlashList } =
  jest.requireActual<typeof import('@shopify/flash-list')>('@shopify/flash-list');

const PENDING_PROMISE = new Promise<null>(() => {});
const ROWS = Array.from({ length: 30 }, (_, index) => ({ title: `Row ${index}` }));
const FIRST_ROWS = ROWS.slice(0, 2);
const renderRow = jest.fn(({ item }: { item: { title: string } }) => <Text>{item.title}</Text>);
const listRef = createRef<{ grow(): void; rerender(): void }>();

const PendingContent = () => use(PENDING_PROMISE);

/** `grow` starts a transition that renders FlashList with all rows, and never commits. */
function GrowingList() {
  const [rows, setRows] = useState(FIRST_ROWS);
  const [renderCount, setRenderCount] = useState(0);
  useImperativeHandle(listRef, () => ({
    grow: () => startTransition(() => setRows(ROWS)),
    rerender: () => setRenderCount(renderCount + 1),
  }));
  return (
    <Suspense>
      <FlashList data={rows} renderItem={renderRow} extraData={renderCount} />
      {rows === ROWS && <PendingContent />}
    </Suspense>
  );
}

test('FlashList renders no missing row when an update interrupts a transition to more rows', async () => {
  jest.useFakeTimers();
  render(<GrowingList />);

  await act(async () => listRef.current?.grow());
  await act(async () => listRef.current?.rerender());

  expect(renderRow.mock.calls.map(([{ item }]) => item)).not.toContain(undefined);
});
