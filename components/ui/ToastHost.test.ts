import { act, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Toaster, toast } from 'sonner-native';

import { pressButton, renderApp } from '@/test/renderApp';

import { STACK_HEADER_HEIGHT } from './StackHeader';

test('iOS announces the title of a toast', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await renderApp('/legal/credits');

  act(() => void toast.error('The link could not be opened.'));

  expect(await screen.findByText('The link could not be opened.')).toBeOnTheScreen();
  expect(announce).toHaveBeenCalledWith('The link could not be opened.');
});

test('a toast does not cover the header’s buttons', async () => {
  await renderApp('/legal/credits');

  act(() => void toast('Saved'));

  const views = within(screen.UNSAFE_getByType(Toaster)).UNSAFE_getAllByType(View);
  const offsets = views.map(({ props }) => StyleSheet.flatten(props.style)?.top);
  expect(offsets.find(Boolean)).toBe(STACK_HEADER_HEIGHT);
});

describe('on Android, where a sheet covers the screen’s toasts', () => {
  const MESSAGE = 'The file could not be opened.';

  async function raiseToastOverSheet() {
    jest.replaceProperty(Platform, 'OS', 'android');
    await renderApp('/account');
    await pressButton(/^Language/);
    act(() => void toast.error(MESSAGE));
  }

  afterEach(() => jest.restoreAllMocks());

  test('a toast shows only inside the open sheet', async () => {
    await raiseToastOverSheet();

    const [sheet] = screen.getAllByLabelText('Language');
    expect(within(sheet!).getByText(MESSAGE)).toBeOnTheScreen();
    expect(screen.getAllByText(MESSAGE)).toHaveLength(1);
  });

  test('a toast stays when the sheet closes', async () => {
    await raiseToastOverSheet();

    await pressButton('Close');

    expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  });
});
