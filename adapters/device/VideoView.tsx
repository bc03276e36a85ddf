import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView as ExpoVideoView } from 'expo-video';
import { useEffect } from 'react';

import type { VideoViewProps } from '../types';

export function VideoView({ uri, style, isInterrupted, onPlayingChange, onError }: VideoViewProps) {
  const player = useVideoPlayer(uri);

  // Starts after the view has mounted, so that the first frames are shown.
  useEffect(() => player.play(), [player]);

  useEffect(() => {
    if (isInterrupted) player.pause();
  }, [player, isInterrupted]);

  useEventListener(player, 'playingChange', ({ isPlaying }) => onPlayingChange(isPlaying));

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  return <ExpoVideoView player={player} style={style} contentFit="contain" nativeControls />;
}
