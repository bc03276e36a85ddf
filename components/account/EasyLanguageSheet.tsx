import { useTranslation } from 'react-i18next';

import { EasyLanguageText } from '@/components/ui/EasyLanguageText';
import { ListSection } from '@/components/ui/ListSection';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { EASY_LANGUAGE_INTRODUCTION } from '@/locales/easyLanguageIntroduction';

import { PreferenceSwitch } from './PreferenceSwitch';

/** Introduces the app in easy language, and offers the setting. */
export function EasyLanguageSheet(props: Omit<SheetProps, 'title'>) {
  const { t } = useTranslation();
  return (
    <Sheet {...props} title={t('account.easyLanguageIntroduction')}>
      <EasyLanguageText text={EASY_LANGUAGE_INTRODUCTION} />
      <ListSection>
        <PreferenceSwitch name="isEasyLanguagePreferred" icon="book-outline" />
      </ListSection>
    </Sheet>
  );
}
