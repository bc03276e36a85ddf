import { Image, type ImageProps } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useServices } from '@/context/ServicesContext';

import { MediaError } from './MediaError';

interface RemoteImageProps extends Pick<ImageProps, 'contentFit' | 'allowDownscaling'> {
  /** A root-relative API URL, or a complete URI such as a downloaded file's. */
  url: string;
  /** Read by screen readers. Without it the picture is decorative. */
  label?: string;
  /** Shown after a failure instead of the Retry button, for a picture inside another control. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the picture unless it failed. */
  children?: ReactNode;
}

const FADE_DURATION_MS = 160;

/** A component of its own, because useTranslation is too slow for every row of a list. */
function ImageError({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  return <MediaError message={t('common.imageFailed')} onRetry={onRetry} />;
}

export function RemoteImage({ url, label, fallback, style, children, ...props }: RemoteImageProps) {
  const { resolveUrl } = useServices();
  const isMotionReduced = useReducedMotion();
  // Storing the URL resets the failure when a recycled list row gets another picture.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  if (failedUrl === url) {
    return (
      <View style={[styles.container, style]}>
        {fallback === undefined ? <ImageError onRetry={() => setFailedUrl(null)} /> : fallback}
      </View>
    );
  }
  return (
    <View style={[styles.container, style]}>
      <Image
        source={{ uri: resolveUrl(url) }}
        recyclingKey={url}
        accessible={Boolean(label)}
        accessibilityLabel={label ?? ''}
        cachePolicy="memory-disk"
        transition={isMotionReduced ? 0 : FADE_DURATION_MS}
        onError={() => setFailedUrl(url)}
        style={StyleSheet.absoluteFill}
        {...props}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
