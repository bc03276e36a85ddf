import { useIsFocused, type Href } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/context/ThemeContext';

import { IsOverPictureContext } from './IsOverPictureContext';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';

type ScrollProps = Pick<
  ScrollViewProps,
  'keyboardShouldPersistTaps' | 'onScroll' | 'scrollEventThrottle'
>;

interface HeroScreenProps {
  title: string;
  fallbackHref?: Href;
  /** A map follows the theme, whereas a picture is dark under the status bar. */
  heroKind?: 'picture' | 'map';
  right?: ReactNode;
  footer?: ReactNode;
  /** Returns a scroll view or a list that starts with the hero and receives `scrollProps`. */
  children: (scrollProps: ScrollProps) => ReactNode;
}

const OPAQUE_HEADER_OFFSET = 180;

/** A component of its own, so that a change of focus does not render the screen. */
function LightStatusBar() {
  return useIsFocused() && <StatusBar style="light" />;
}

/** A screen whose header is transparent over the hero and becomes opaque on scrolling. */
export function HeroScreen({
  title,
  fallbackHref,
  heroKind = 'picture',
  right,
  footer,
  children,
}: HeroScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isOpaque, setIsOpaque] = useState(false);
  const isOverPicture = heroKind === 'picture' && !isOpaque;
  // The bar of a topic's preview takes the top inset, and lies under the status bar itself.
  const isUnderStatusBar = insets.top > 0;
  return (
    <Screen isFullBleed>
      {isOverPicture && isUnderStatusBar && <LightStatusBar />}
      <View style={[styles.header, isOpaque && styles.opaqueHeader, { paddingTop: insets.top }]}>
        <StackHeader
          title={isOpaque ? title : undefined}
          backVariant={isOverPicture ? 'onPicture' : 'floating'}
          fallbackHref={fallbackHref}
          right={<IsOverPictureContext value={isOverPicture}>{right}</IsOverPictureContext>}
        />
      </View>
      {children({
        // Also for a sheet in the content, whose first tap would only close the keyboard.
        keyboardShouldPersistTaps: 'handled',
        scrollEventThrottle: 32,
        onScroll: (event) => setIsOpaque(event.nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET),
      })}
      {footer}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  opaqueHeader: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
}));
