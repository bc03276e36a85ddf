import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { PlaceArticle } from '@/components/places/PlaceArticle';
import { PlaceStatusLabel } from '@/components/places/PlaceStatusLabel';
import { ActionBar } from '@/components/ui/ActionBar';
import { HeroScreen } from '@/components/ui/HeroScreen';
import { QueryView } from '@/components/ui/QueryView';
import { StackScreen } from '@/components/ui/StackScreen';
import { RemembranceScope } from '@/context/ThemeContext';
import { useProposal } from '@/hooks/proposals/useProposals';
import { useEasyLanguageChoice } from '@/hooks/useEasyLanguageChoice';
import { useGoBack } from '@/hooks/useGoBack';
import type { Proposal } from '@/types/placeEditing';

import { ReviewActions } from './ReviewActions';
import { ReviewDetails } from './ReviewDetails';

const QUEUE_HREF = '/admin/review';

function ProposalPreview({ proposal }: { proposal: Proposal }) {
  const goBack = useGoBack(QUEUE_HREF);
  const easyLanguage = useEasyLanguageChoice();
  const footer = (
    <ActionBar>
      {proposal.status === 'pending' ? (
        <ReviewActions proposal={proposal} onDecided={goBack} />
      ) : (
        <PlaceStatusLabel status={proposal.status} />
      )}
    </ActionBar>
  );
  return (
    <RemembranceScope isActive={proposal.isSensitive}>
      <HeroScreen title={proposal.title} fallbackHref={QUEUE_HREF} footer={footer}>
        {(scrollProps) => (
          <ScrollView {...scrollProps}>
            <PlaceArticle place={proposal} easyLanguage={easyLanguage}>
              <ReviewDetails proposal={proposal} />
            </PlaceArticle>
          </ScrollView>
        )}
      </HeroScreen>
    </RemembranceScope>
  );
}

export function ReviewScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack(QUEUE_HREF);
  return (
    <QueryView
      query={useProposal(id)}
      shape="article"
      notFound={{
        message: t('review.withdrawn'),
        action: { label: t('review.title'), onPress: goBack },
      }}
      renderFrame={(state) => <StackScreen fallbackHref={QUEUE_HREF}>{state}</StackScreen>}
    >
      {(proposal) => <ProposalPreview key={proposal.id} proposal={proposal} />}
    </QueryView>
  );
}
