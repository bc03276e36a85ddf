import { createHash } from 'node:crypto';
import { open, type FileHandle } from 'node:fs/promises';

import {
  Conversion,
  EncodedPacketSink,
  FilePathSource,
  Input,
  Logging,
  LogLevel,
  MP3,
  Mp3OutputFormat,
  MP4,
  Mp4OutputFormat,
  Output,
  QTFF,
  StreamTarget,
  type InputTrack,
  type StreamTargetChunk,
} from 'mediabunny';

import { createBoundedQueue } from '../boundedQueue.js';
import { ApiError } from '../http/errors.js';

// The codecs that both iOS and Android decode in each container.
const PLAYABLE_CODECS = { mp4: ['avc', 'hevc', 'aac'], m4a: ['aac'], mp3: ['mp3'] };
// By sample entry type. Any other codec is named by its identifier.
const CODEC_NAMES: Record<string, string> = {
  mp4v: 'MPEG-2 / MPEG-4 Visual',
  s263: 'H.263',
  samr: 'AMR',
  sawb: 'AMR-WB',
  alac: 'Apple Lossless',
  apch: 'ProRes',
  apcn: 'ProRes',
};
// A copy may lose the encoder's delay, which is a few audio frames.
const DURATION_TOLERANCE_SEC = 0.25;
const MAX_MISSING_DURATION_SEC = 0.5;

// It would print unstructured warnings about codecs. The setting applies to the whole process.
Logging.level = LogLevel.Silent;

const enqueueRemux = createBoundedQueue({ name: 'remux', concurrency: 2, maxWaitingCount: 50 });

type RecordingExtension = keyof typeof PLAYABLE_CODECS;

async function readRecording<Result>(
  filePath: string,
  read: (input: Input) => Promise<Result>,
): Promise<Result> {
  const input = new Input({ source: new FilePathSource(filePath), formats: [MP4, QTFF, MP3] });
  try {
    return await read(input);
  } catch (error) {
    // A failed system call is the server's fault. Anything else is damaged content.
    if (error instanceof ApiError || Object(error).syscall) throw error;
    const { message } = error as Error;
    throw new ApiError('unsupported_media_type', `The recording cannot be read: ${message}`);
  } finally {
    input.dispose();
  }
}

/** The tracks that a player selects by default. */
async function listPrimaryTracks(input: Input): Promise<InputTrack[]> {
  const tracks = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
  return tracks.filter((track) => track !== null);
}

async function createCodecError(track: InputTrack): Promise<ApiError> {
  const codecId = String((await track.getCodec()) ?? (await track.getInternalCodecId()));
  const codec = CODEC_NAMES[codecId] ?? codecId.toUpperCase();
  const expected = track.type === 'video' ? 'H.264 or HEVC' : 'AAC';
  const message = `The ${track.type} codec ${codec} does not play on every phone; use ${expected}`;
  return new ApiError('unsupported_media_type', message, { codec });
}

/** Describes an MP3, MP4, QuickTime or 3GP file. Throws unless every phone can play its tracks. */
export function inspectRecording(filePath: string) {
  return readRecording(filePath, async (input) => {
    const tracks = await listPrimaryTracks(input);
    const [firstTrack] = tracks;
    if (!firstTrack) throw new Error('it has no audio or video track');
    // The tracks decide, since recorders write audio under MP4's general brands.
    const kind: 'audio' | 'video' = firstTrack.isVideoTrack() ? 'video' : 'audio';
    const audioExtension = (await firstTrack.getCodec()) === 'mp3' ? 'mp3' : 'm4a';
    const extension: RecordingExtension = kind === 'video' ? 'mp4' : audioExtension;
    for (const track of tracks) {
      const isPlayable = PLAYABLE_CODECS[extension].includes(String(await track.getCodec()));
      if (!isPlayable) throw await createCodecError(track);
    }
    const durationSec = await input.computeDuration(tracks);
    // An MP3's declared duration is only an estimate.
    const declaredSec = extension === 'mp3' ? null : await input.getDurationFromMetadata(tracks);
    if (durationSec <= 0 || (declaredSec ?? 0) - durationSec > MAX_MISSING_DURATION_SEC) {
      throw new Error('the file is truncated');
    }
    return { kind, extension, durationSec: Math.max(1, Math.round(durationSec)) };
  });
}

/** Digests the last `packetCount` packets, since a copy omits those before a trimmed start. */
async function hashLastPackets(track: InputTrack, packetCount: number): Promise<string> {
  const hash = createHash('sha256');
  let skipCount = (await track.computePacketStats()).packetCount - packetCount;
  for await (const packet of new EncodedPacketSink(track).packets()) {
    if (skipCount-- <= 0) hash.update(packet.data);
  }
  return hash.digest('hex');
}

async function isSameTrack(source: InputTrack, copy: InputTrack): Promise<boolean> {
  const { packetCount } = await copy.computePacketStats();
  const differenceSec = (await source.computeDuration()) - (await copy.computeDuration());
  return (
    Math.abs(differenceSec) <= DURATION_TOLERANCE_SEC &&
    (await hashLastPackets(source, packetCount)) === (await hashLastPackets(copy, packetCount))
  );
}

async function assertSameContent(source: Input, copy: Input): Promise<void> {
  const copiedTracks = await listPrimaryTracks(copy);
  for (const [index, track] of (await listPrimaryTracks(source)).entries()) {
    const copiedTrack = copiedTracks[index];
    if (!copiedTrack || !(await isSameTrack(track, copiedTrack))) {
      throw new Error(`its ${track.type} track is incomplete`);
    }
  }
}

/** FilePathTarget ignores a partial write, by which a full disk would pass for a damaged source. */
function createFileTarget(file: FileHandle): StreamTarget {
  async function write({ data, position }: StreamTargetChunk) {
    for (let offset = 0; offset < data.length;) {
      const length = data.length - offset;
      offset += (await file.write(data, offset, length, position + offset)).bytesWritten;
    }
  }
  return new StreamTarget(new WritableStream({ write }), { chunked: true });
}

async function writeCopy(input: Input, destinationPath: string, extension: string): Promise<void> {
  // `reserve` puts the index first, for streaming, without holding the file in memory.
  const format =
    extension === 'mp3' ? new Mp3OutputFormat() : new Mp4OutputFormat({ fastStart: 'reserve' });
  const file = await open(destinationPath, 'w');
  try {
    const output = new Output({ format, target: createFileTarget(file) });
    const copy = { mode: 'forced', shiftTolerance: Infinity } as const;
    const conversion = await Conversion.init({ input, output, copy, tags: {} });
    const primaryTracks = await listPrimaryTracks(input);
    const discardedTrack = conversion.discardedTracks.find(({ track }) =>
      primaryTracks.includes(track),
    );
    if (discardedTrack) throw await createCodecError(discardedTrack.track);
    await conversion.execute();
  } finally {
    await file.close();
  }
}

/**
 * Copies the audio and video packets into a new container, which drops tags, cover art and
 * metadata tracks, and labels HEVC `hvc1` as iOS requires. Throws unless the copy is complete.
 */
export function remuxRecording(sourcePath: string, destinationPath: string, extension: string) {
  return enqueueRemux(() =>
    readRecording(sourcePath, async (input) => {
      await writeCopy(input, destinationPath, extension);
      await readRecording(destinationPath, (copy) => assertSameContent(input, copy));
    }),
  );
}
