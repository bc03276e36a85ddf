import { act, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { toast } from 'sonner-native';

import { pressButton, renderApp } from '@/test/renderApp';

test('iOS announces the title of a toast', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await renderApp('/legal/credits');

  act(() => void toast.error('The link could not be opened.'));

  expect(await screen.findByText('The link could not be opened.')).toBeOnTheScreen();
  expect(announce).toHaveBeenCalledWith('The link could not be opened.');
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
