import { ShareButton } from '@/components/ui/ShareButton';
import { usePublicUrl } from '@/hooks/content/usePublicUrl';
import type { Place } from '@/types/api';

export function SharePlaceButton({ place }: { place: Place }) {
  return <ShareButton message={`${place.title}\n${usePublicUrl(`/p/${place.id}`)}`} />;
}
