import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EasyLanguageSwitch } from '@/components/places/EasyLanguageSwitch';
import { PlaceText } from '@/components/places/PlaceText';
import { SameAddressList } from '@/components/places/SameAddressList';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProseText } from '@/components/ui/ProseText';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { useEasyLanguageChoice } from '@/hooks/useEasyLanguageChoice';
import type { TourStop } from '@/types/api';
import { formatLifeDates } from '@/utils/formatPerson';

interface TranscriptSheetProps extends Omit<SheetProps, 'title'> {
  stop: TourStop;
}

export function TranscriptSheet({ stop, isVisible, onClose }: TranscriptSheetProps) {
  const { t } = useTranslation();
  const easyLanguage = useEasyLanguageChoice();
  const { place } = stop;
  const lifeDates = place.person && formatLifeDates(t, place.person);

  function openPlace(placeId: string) {
    onClose();
    router.push(`/places/${placeId}`);
  }

  return (
    <Sheet
      title={place.title}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <Button
          label={t('tourRun.moreAboutPlace')}
          variant="secondary"
          onPress={() => openPlace(place.id)}
        />
      }
    >
      {lifeDates ? <AppText color="textSecondary">{lifeDates}</AppText> : null}
      <EasyLanguageSwitch easyText={place.easyLanguageBody} choice={easyLanguage}>
        {stop.transcript ? <ProseText text={stop.transcript} /> : <PlaceText place={place} />}
        {stop.audio?.credit ? <AppText variant="secondary">{stop.audio.credit}</AppText> : null}
      </EasyLanguageSwitch>
      <SameAddressList people={place.sameAddressPlaces} onSelect={openPlace} />
    </Sheet>
  );
}
