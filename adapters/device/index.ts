import Slider from '@react-native-community/slider';

import type { Adapters } from '../types';
import { createAudioAdapter } from './audio';
import { createAudioSession } from './audioSession';
import { backgroundTaskAdapter } from './backgroundTasks';
import { createConnectivityAdapter } from './connectivity';
import { fileAdapter } from './files';
import { keyValueAdapter } from './keyValue';
import { locationAdapter } from './location';
import { createMapAdapter } from './map';
import { pickerAdapter } from './pickers';
import { sharingAdapter } from './sharing';
import { createSpeechAdapter } from './speech';
import { systemAdapter } from './system';
import { tokenAdapter } from './token';
import { uploadAdapter } from './upload';
import { VideoView } from './VideoView';

const audioSession = createAudioSession();

export const deviceAdapters: Adapters = {
  audio: createAudioAdapter(audioSession),
  backgroundTasks: backgroundTaskAdapter,
  connectivity: createConnectivityAdapter(),
  files: fileAdapter,
  keyValue: keyValueAdapter,
  location: locationAdapter,
  map: createMapAdapter(process.env.EXPO_PUBLIC_MAPKIT_API_KEY),
  pickers: pickerAdapter,
  sharing: sharingAdapter,
  speech: createSpeechAdapter(audioSession),
  system: systemAdapter,
  token: tokenAdapter,
  upload: uploadAdapter,
  Slider,
  VideoView,
};
