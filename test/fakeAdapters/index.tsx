import { randomUUID } from 'node:crypto';

import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import type { Adapters, PickedFile, PickedImage, VideoViewProps } from '@/adapters/types';

import { createListenerSet } from './createListenerSet';
import { createFakeLocationAdapters } from './location';
import { createFakeMapAdapter } from './map';
import { createFakeSoundAdapters } from './sound';
import {
  createFakeFileAdapter,
  createFakeKeyValueAdapter,
  createFakeTokenAdapter,
} from './storage';

function FakeVideoView(props: VideoViewProps) {
  return <View testID="video" {...props} />;
}

export function createFakeAdapters() {
  const backButton = createListenerSet<void>();
  const adapters = {
    ...createFakeLocationAdapters(),
    ...createFakeSoundAdapters(),
    connectivity: createListenerSet<boolean | null>(),
    files: createFakeFileAdapter(),
    keyValue: createFakeKeyValueAdapter(),
    map: createFakeMapAdapter(),
    pickers: {
      pickImages: jest.fn(async (): Promise<PickedImage[]> => []),
      pickDocument: jest.fn(async (): Promise<PickedFile | null> => null),
    },
    sharing: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      removeSharedFile: jest.fn(async () => {}),
    },
    system: {
      createUuid: () => randomUUID(),
      getLanguageCodes: jest.fn(() => ['en']),
      interceptBackButton: backButton.subscribe,
      pressBackButton: () => backButton.emit(),
      setKeepAwake: jest.fn(),
      triggerHaptic: jest.fn(),
    },
    token: createFakeTokenAdapter(),
    upload: {
      appendFile: async (formData: FormData, fieldName: string, file: PickedFile) =>
        formData.append(fieldName, file.uri),
    },
    Slider,
    VideoView: FakeVideoView,
  };
  return adapters satisfies Adapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
