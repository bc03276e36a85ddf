import type { SliderProps } from '@react-native-community/slider';
import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { LocationFix } from '@/types/geo';
import type { Language } from '@/types/language';

import type { MapAdapter } from './mapTypes';

export type Unsubscribe = () => void;

export interface LocationPermission {
  status: 'undetermined' | 'granted' | 'denied';
  canAskAgain: boolean;
}

export interface LocationAdapter {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  hasServicesEnabled(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Delivers fixes while the app is visible. */
  watchPosition(listener: (fix: LocationFix) => void): Promise<Unsubscribe>;
  /** Delivers fixes to the location task, also with the screen locked. Call it while visible. */
  startBackgroundUpdates(notification: { title: string; body: string }): Promise<void>;
  /** Does nothing when updates are not running. */
  stopBackgroundUpdates(): Promise<void>;
}

export interface BackgroundTaskAdapter {
  defineLocationTask(handler: (fixes: LocationFix[]) => Promise<void>): void;
  /** The task reports failure to the system when `handler` rejects. */
  defineSyncTask(handler: () => Promise<void>): void;
  setSyncScheduled(isScheduled: boolean): Promise<void>;
}

export interface LockScreenMetadata {
  title: string;
  albumTitle: string;
  artworkUri: string | null;
}

export interface AudioTrack extends LockScreenMetadata {
  uri: string;
}

export interface AudioStatus {
  /** `paused` includes external pauses: the lock screen, headphones, a call or another app. */
  state: 'loading' | 'playing' | 'paused' | 'ended' | 'failed';
  positionSec: number;
  durationSec: number;
}

export interface AudioAdapter {
  /** Rejects when the system refuses the session, as iOS does during a call. */
  activateSession(): Promise<void>;
  /** Stops playback and removes the lock-screen controls. */
  deactivateSession(): Promise<void>;
  /** Replaces the track and plays it. The status is `loading` until it plays or fails. */
  playTrack(track: AudioTrack): Promise<void>;
  /**
   * Unloads the track and shows `metadata` as paused on the lock screen, without sound or status
   * events, until the next `playTrack` or `deactivateSession`. Requires an active session.
   */
  showPlayPrompt(metadata: LockScreenMetadata): Promise<void>;
  /** Calls `listener` when the lock screen or headphones request playback during a play prompt. */
  subscribeToPlayRequests(listener: () => void): Unsubscribe;
  /** Calls `listener` when headphones disconnect, also while nothing plays. */
  subscribeToDisconnection(listener: () => void): Unsubscribe;
  resume(): Promise<void>;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  isCallActive(): boolean;
  subscribe(listener: (status: AudioStatus) => void): Unsubscribe;
}

export interface SpeechAdapter {
  /**
   * Speaks at most 4,000 characters. Resolves with `stopped` after `stop` and after an external
   * pause. Rejects when the speech engine or the audio session fails.
   */
  speak(text: string, language: Language): Promise<'done' | 'stopped'>;
  stop(): Promise<void>;
}

export interface TokenAdapter {
  /** Rejects while the keychain is locked. */
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  remove(): Promise<void>;
}

export interface KeyValueAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}

export interface DownloadRequest {
  url: string;
  path: string;
  signal?: AbortSignal;
  onProgress?(receivedBytes: number): void;
}

/** Paths are relative to the app's document directory. Writes create parent directories. */
export interface FileAdapter {
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  /** Removes a file or a directory tree, and does nothing when `path` is missing. */
  remove(path: string): Promise<void>;
  /** Entry names, or an empty array when the directory is missing. */
  listDirectory(path: string): Promise<string[]>;
  /** A URI for images, the player and uploads. It is valid until the app restarts. */
  resolveUri(path: string): string;
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  /**
   * Rejects on abort, on a dropped connection, on an HTTP error status, and after 10 s (Android) or
   * 60 s (iOS) without a byte. Android may then leave a partial file at `path`.
   */
  download(request: DownloadRequest): Promise<void>;
  unzip(archivePath: string, directoryPath: string): Promise<void>;
  getFreeBytes(): Promise<number>;
}

export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface PickedImage {
  name: string;
  /** Returns a JPEG or PNG file, and rejects when the original cannot be decoded. */
  convert(): Promise<PickedFile>;
}

export interface PickerAdapter {
  /** Empty when the user cancels. `maxCount` is a hint, which a picker may ignore. */
  pickImages(maxCount: number): Promise<PickedImage[]>;
  pickDocument(mimeTypes: string[]): Promise<PickedFile | null>;
}

export interface UploadAdapter {
  appendFile(formData: FormData, fieldName: string, file: PickedFile): Promise<void>;
}

export interface SharingAdapter {
  shareText(message: string): Promise<void>;
  shareFile(file: { name: string; mimeType: string; bytes: Uint8Array }): Promise<void>;
  /** Removes the copy that `shareFile` left on the phone, if there is one. */
  removeSharedFile(name: string): Promise<void>;
}

export interface ConnectivityAdapter {
  /** `isConnected` is null while the network state is unknown. */
  subscribe(listener: (isConnected: boolean | null) => void): Unsubscribe;
}

export interface SystemAdapter {
  createUuid(): string;
  /** The phone's language codes in order of preference, such as `['de', 'en']`. */
  getLanguageCodes(): string[];
  /** `notification` also vibrates with the screen locked. */
  triggerHaptic(kind: 'selection' | 'notification'): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Replaces the action of Android's back button. */
  interceptBackButton(listener: () => void): Unsubscribe;
}

export interface VideoViewProps {
  uri: string;
  style: StyleProp<ViewStyle>;
  /** Pauses the clip on becoming true. Only the native controls continue it. */
  isInterrupted: boolean;
  onPlayingChange(isPlaying: boolean): void;
  onError(): void;
}

export interface Adapters {
  audio: AudioAdapter;
  backgroundTasks: BackgroundTaskAdapter;
  connectivity: ConnectivityAdapter;
  files: FileAdapter;
  keyValue: KeyValueAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  pickers: PickerAdapter;
  sharing: SharingAdapter;
  speech: SpeechAdapter;
  system: SystemAdapter;
  token: TokenAdapter;
  upload: UploadAdapter;
  Slider: ComponentType<SliderProps>;
  /** Shows native controls and plays once mounted, so mount it only after the user taps Play. */
  VideoView: ComponentType<VideoViewProps>;
}
