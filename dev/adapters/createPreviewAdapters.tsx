import { keyValueAdapter } from '@/adapters/device/keyValue';
import { systemAdapter } from '@/adapters/device/system';
import { VideoView } from '@/adapters/device/VideoView';
import type { Adapters } from '@/adapters/types';

import type { Simulator } from '../simulator/types';
import { createAudioAdapter } from './audio';
import { createFileAdapter, readBlob } from './files';
import { createLocationAdapters } from './location';
import { PreviewMapView } from './map/PreviewMapView';
import { pickerAdapter } from './pickers';
import { PreviewSlider } from './PreviewSlider';
import { createSpeechAdapter } from './speech';

const TOKEN_KEY = 'token';

export async function createPreviewAdapters(
  simulator: Simulator,
  apiBaseUrl: string,
): Promise<Adapters> {
  const baseMapUrl = simulator.getState().hasBaseMap ? `${apiBaseUrl}/dev/base-map.json` : null;
  return {
    ...createLocationAdapters(simulator),
    audio: createAudioAdapter(simulator),
    connectivity: {
      subscribe(listener) {
        listener(simulator.getState().isOnline);
        return simulator.subscribe(({ isOnline }, previous) => {
          if (isOnline !== previous.isOnline) listener(isOnline);
        });
      },
    },
    files: await createFileAdapter(simulator),
    keyValue: keyValueAdapter,
    map: {
      initialize: async () => 'ready',
      View: (props) => <PreviewMapView {...props} simulator={simulator} baseMapUrl={baseMapUrl} />,
    },
    pickers: pickerAdapter,
    sharing: {
      async shareText(message) {
        simulator.setState(({ sharedTexts }) => ({ sharedTexts: [...sharedTexts, message] }));
      },
      // A browser keeps no copy of a shared file.
      async removeSharedFile() {},
      async shareFile({ name, mimeType, bytes }) {
        const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
        Object.assign(document.createElement('a'), { href, download: name }).click();
      },
    },
    speech: createSpeechAdapter(simulator),
    // A browser has no back button that a page can intercept.
    system: { ...systemAdapter, interceptBackButton: () => () => {} },
    token: {
      read: () => keyValueAdapter.getItem(TOKEN_KEY),
      write: (token) => keyValueAdapter.setItem(TOKEN_KEY, token),
      remove: () => keyValueAdapter.removeItem(TOKEN_KEY),
    },
    upload: {
      async appendFile(formData, fieldName, file) {
        formData.append(fieldName, await readBlob(file.uri), file.name);
      },
    },
    Slider: PreviewSlider,
    VideoView,
  };
}
