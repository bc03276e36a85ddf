import path from 'node:path';

const MEDIA_DIRECTORY = path.join(__dirname, '../../server/dev/seed-data/media');

export const PICTURE_PATH = path.join(MEDIA_DIRECTORY, 'mainkai.jpg');
export const AUDIO_PATH = path.join(MEDIA_DIRECTORY, 'audio-englischer-hof-en.m4a');
