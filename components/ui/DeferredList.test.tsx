import { FlashList } from '@shopify/flash-list';
import { render } from '@testing-library/react-native';
import { Text } from 'react-native';

import { DeferredList } from './DeferredList';

jest.mock('@shopify/flash-list', () => ({ FlashList: jest.fn(() => null) }));

const ROWS = Array.from({ length: 30 }, (_, index) => index);
const renderRow = () => null;
const listRenderedProps = () => jest.mocked(FlashList).mock.calls.map(([props]) => props);

beforeEach(() => jest.mocked(FlashList).mockClear());

test('passes a few more rows in each render, and then all of them', () => {
  render(<DeferredList data={ROWS} renderItem={renderRow} />);

  expect(listRenderedProps().map(({ data }) => data?.length)).toEqual([1, 5, 9, 30]);
});

test('has neither a footer nor an end until all rows are passed', () => {
  render(
    <DeferredList
      data={ROWS}
      renderItem={renderRow}
      ListFooterComponent={<Text>Footer</Text>}
      onEndReached={jest.fn()}
    />,
  );

  const propsWithEnd = listRenderedProps().filter(
    ({ ListFooterComponent, onEndReached }) => ListFooterComponent ?? onEndReached,
  );
  expect(propsWithEnd.map(({ data }) => data)).toEqual([ROWS]);
});

test('passes all rows at once to a list with an onLoad handler', () => {
  render(<DeferredList data={ROWS} renderItem={renderRow} onLoad={jest.fn()} />);

  expect(listRenderedProps().map(({ data }) => data)).toEqual([ROWS]);
});
