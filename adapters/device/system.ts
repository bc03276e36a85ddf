import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getLocales } from 'expo-localization';
import { AppState, BackHandler, Vibration } from 'react-native';

import { ignoreError } from '@/utils/ignoreError';

import type { SystemAdapter } from '../types';

const KEEP_AWAKE_TAG = 'navigation';

export const systemAdapter: SystemAdapter = {
  createUuid: () => randomUUID(),

  getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),

  triggerHaptic(kind) {
    // The feedback generators of iOS work in the foreground only.
    if (kind === 'notification' && AppState.currentState !== 'active') {
      Vibration.vibrate();
      return;
    }
    const feedback =
      kind === 'selection'
        ? Haptics.selectionAsync()
        : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
    // Rejects on hardware without a vibration motor.
    feedback.catch(ignoreError);
  },

  setKeepAwake(isEnabled) {
    const update = isEnabled ? activateKeepAwakeAsync : deactivateKeepAwake;
    // Rejects on Android after the activity is destroyed, which also releases the wake lock.
    update(KEEP_AWAKE_TAG).catch(ignoreError);
  },

  interceptBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
