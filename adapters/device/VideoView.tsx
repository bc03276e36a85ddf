import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView as ExpoVideoView } from 'expo-video';

import type { VideoViewProps } from '../types';

export function VideoView({ uri, style, onError }: VideoViewProps) {
  const player = useVideoPlayer(uri, (createdPlayer) => createdPlayer.play());

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  return <ExpoVideoView player={player} style={style} contentFit="contain" nativeControls />;
}
