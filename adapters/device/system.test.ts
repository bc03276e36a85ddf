import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, BackHandler, Vibration } from 'react-native';

import { systemAdapter } from './system';

jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success' },
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'tr' }, { languageCode: null }, { languageCode: 'de' }],
}));

it('lists the known language codes in order of preference', () => {
  expect(systemAdapter.getLanguageCodes()).toEqual(['tr', 'de']);
});

it.each([
  ['selection', Haptics.selectionAsync],
  ['notification', Haptics.notificationAsync],
] as const)('triggers the %s haptic in the foreground', (kind, expectedFunction) => {
  AppState.currentState = 'active';
  systemAdapter.triggerHaptic(kind);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

it('vibrates for a notification while the screen is locked', () => {
  const vibrate = jest.spyOn(Vibration, 'vibrate');
  AppState.currentState = 'background';
  systemAdapter.triggerHaptic('notification');

  expect(vibrate).toHaveBeenCalledTimes(1);
});

it('keeps an intercepted back press from the navigator', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  systemAdapter.interceptBackButton(listener);

  const handleBackPress = addEventListener.mock.lastCall?.[1];

  expect(handleBackPress?.({ type: 'hardwareBackPress', timeStamp: 0 })).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});

it('releases the wake lock under the tag that acquired it', () => {
  systemAdapter.setKeepAwake(true);
  systemAdapter.setKeepAwake(false);

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('navigation');
  expect(deactivateKeepAwake).toHaveBeenCalledWith('navigation');
});
