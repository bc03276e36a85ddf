import { useTranslation } from 'react-i18next';

import { ExternalLink } from '@/components/ui/ExternalLink';

/** Names the link by its host. The server stores valid URLs only. */
export function SourceLink({ url }: { url: string }) {
  const { t } = useTranslation();
  const host = new URL(url).hostname.replace(/^www\./, '');
  return <ExternalLink variant="secondary" label={t('places.readMoreOn', { host })} url={url} />;
}
