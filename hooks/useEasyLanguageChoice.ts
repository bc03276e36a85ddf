import { useState } from 'react';

import { usePreference } from './usePreferences';

export interface EasyLanguageChoice {
  isSelected: boolean;
  onChange(isSelected: boolean): void;
}

/** One screen's choice of text. It follows the setting until the reader changes it. */
export function useEasyLanguageChoice(): EasyLanguageChoice {
  const isPreferred = usePreference('isEasyLanguagePreferred');
  const [choice, setChoice] = useState<boolean | null>(null);
  return { isSelected: choice ?? isPreferred, onChange: setChoice };
}
