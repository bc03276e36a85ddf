import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useServices } from '@/context/ServicesContext';
import { useSession } from '@/hooks/account/useSession';
import type { Walk } from '@/types/walks';
import { ignoreError } from '@/utils/ignoreError';

export function WalkMoreActions({ walk: { plan, tour } }: { walk: Walk }) {
  const { t } = useTranslation();
  const { walks } = useServices();
  const { isSignedIn } = useSession();
  const [isConfirming, setIsConfirming] = useState(false);

  function chooseStart(durationMin: number): void {
    router.replace({ pathname: '/walks/new', params: { durationMin, start: 'choose' } });
  }

  function deleteWalk(): void {
    setIsConfirming(false);
    router.dismissTo('/tours');
    walks.deleteWalk(tour.id).catch(ignoreError);
  }

  const durationMin = plan.suggestion?.durationMin;
  return (
    <>
      <ListSection footnote={t('walks.privacyNote')}>
        {durationMin !== undefined && (
          <ListRow
            icon="flag-outline"
            title={t('walks.start.change')}
            onPress={() => chooseStart(durationMin)}
          />
        )}
        <ListRow
          icon="copy-outline"
          title={t('walks.makeTour')}
          subtitle={t(isSignedIn ? 'walks.makeTourHint' : 'walks.makeTourSignInHint')}
          onPress={() =>
            router.push({ pathname: '/my-tours/new', params: { sourceTourId: tour.id } })
          }
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('walks.delete')}
          onPress={() => setIsConfirming(true)}
        />
      </ListSection>
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title={t('walks.deleteTitle')}
        message={t('walks.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={deleteWalk}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
