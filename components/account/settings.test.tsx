import { fireEvent, screen } from 'expo-router/testing-library';

import { getTheme } from '@/config/theme';
import { pressButton, renderApp } from '@/test/renderApp';

describe('settings', () => {
  test('choosing a language translates the screen', async () => {
    await renderApp('/account');
    await pressButton(/Language/);
    fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));
    expect(await screen.findByText('Einstellungen')).toBeOnTheScreen();
  });

  test('choosing the dark appearance applies its colours', async () => {
    await renderApp('/account');
    await pressButton(/Appearance/);
    fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
    expect(screen.getByRole('heading', { name: 'Account' })).toHaveStyle({
      color: getTheme('dark').colors.text,
    });
  });

  test('the map consent can be withdrawn', async () => {
    const { services } = await renderApp('/account');
    fireEvent.press(screen.getByRole('switch', { name: /Yandex map/, checked: true }));
    expect(services.preferencesStore.getState().hasMapConsent).toBe(false);
  });
});
