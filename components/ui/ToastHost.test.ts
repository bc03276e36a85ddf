import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

import { renderApp } from '@/test/renderApp';

test('iOS announces the title of a toast', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await renderApp('/legal/credits');

  act(() => void toast.error('The link could not be opened.'));

  expect(await screen.findByText('The link could not be opened.')).toBeOnTheScreen();
  expect(announce).toHaveBeenCalledWith('The link could not be opened.');
});
