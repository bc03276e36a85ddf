import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { EasyLanguageText } from '@/components/ui/EasyLanguageText';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { EasyLanguageChoice } from '@/hooks/useEasyLanguageChoice';

interface EasyLanguageSwitchProps extends PropsWithChildren {
  easyText: string | null;
  choice: EasyLanguageChoice;
}

/** Shows `children`, the standard text, or `easyText` in its place. */
export function EasyLanguageSwitch({ easyText, choice, children }: EasyLanguageSwitchProps) {
  const { t } = useTranslation();
  if (!easyText) return children;
  return (
    <>
      <SegmentedControl
        label={t('places.easyLanguage.label')}
        options={[
          { value: false, label: t('places.easyLanguage.standard') },
          { value: true, label: t('places.easyLanguage.easy') },
        ]}
        value={choice.isSelected}
        onChange={choice.onChange}
      />
      {choice.isSelected ? <EasyLanguageText text={easyText} /> : children}
    </>
  );
}
