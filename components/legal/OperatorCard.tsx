import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { CopyableText } from '@/components/ui/CopyableText';
import { Card } from '@/components/ui/Card';
import { ExternalLink } from '@/components/ui/ExternalLink';
import { LoadingPlaceholder } from '@/components/ui/LoadingPlaceholder';
import { Notice } from '@/components/ui/Notice';
import { Overline } from '@/components/ui/Overline';
import { SPACING } from '@/config/theme';
import { useCity } from '@/hooks/content/useCity';
import { useErrorMessage } from '@/hooks/useErrorMessage';

/** The operator's details from `GET /city`. A failure leaves the rest of the document readable. */
export function OperatorCard({ title }: { title: string }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { data: city, error, refetch } = useCity();

  if (!city && !error) return <LoadingPlaceholder itemCount={1} />;
  if (!city) {
    return (
      <Notice
        tone="warning"
        title={title}
        message={getErrorMessage(error)}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  const { name, address, email } = city.operator;
  if (!name && !address && !email) {
    return <Notice title={title} message={t('legal.operatorMissing')} />;
  }
  return (
    <Card style={{ gap: SPACING.xs }}>
      <Overline role="heading">{title}</Overline>
      {name ? <AppText variant="cardTitle">{name}</AppText> : null}
      {address ? <CopyableText>{address}</CopyableText> : null}
      {email ? <ExternalLink label={email} url={`mailto:${email}`} /> : null}
    </Card>
  );
}
