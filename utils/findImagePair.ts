import type { Media, Schemas } from '@/types/api';

export type ImagePair = Record<'thenImage' | 'nowImage', Media>;

export function findImagePair({ media, thenAndNow }: Schemas['PlaceContent']): ImagePair | null {
  const thenImage = media.find(({ id }) => id === thenAndNow?.thenMediaId);
  const nowImage = media.find(({ id }) => id === thenAndNow?.nowMediaId);
  return thenImage && nowImage ? { thenImage, nowImage } : null;
}
