export const BYTES_PER_MB = 1024 * 1024;

/** Input limits. `GET /city` publishes them, so that the app can validate offline. */
export const LIMITS = {
  titleMinLength: 3,
  titleMaxLength: 120,
  shortTitleMaxLength: 30,
  summaryMaxLength: 500,
  bodyMaxLength: 20_000,
  fateMaxLength: 500,
  inscriptionMaxLength: 2000,
  addressMaxLength: 300,
  captionMaxLength: 500,
  creditMaxLength: 500,
  sourceUrlMaxLength: 2000,
  noteMaxLength: 2000,
  reasonMaxLength: 2000,
  correctionMaxLength: 2000,
  displayNameMaxLength: 80,
  yearMin: -3000,
  yearMax: 2100,
  searchMinLength: 2,
  searchMaxLength: 100,
  topicMaxCategories: 30,
  tourMinStops: 2,
  tourMaxStops: 30,
  curatedTourMinDurationMin: 30,
  curatedTourMaxDurationMin: 60,
  jsonBodyMaxBytes: 256 * 1024,
  imageMaxBytes: 10 * BYTES_PER_MB,
  imageMaxPixels: 100_000_000,
  audioMaxBytes: 50 * BYTES_PER_MB,
  videoMaxBytes: 200 * BYTES_PER_MB,
  mapScanMaxBytes: 200 * BYTES_PER_MB,
  mapScanMaxPoints: 30,
  importMaxBytes: 20 * BYTES_PER_MB,
  importMaxRows: 50_000,
  proposalMaxImages: 10,
  placeMaxMedia: 50,
  accountMaxTours: 200,
  accountMaxPendingProposals: 100,
} as const;

export const WALKING_SPEED_KMH = 4.5;
export const METERS_PER_MINUTE = (WALKING_SPEED_KMH * 1000) / 60;
export const MINUTES_PER_STOP = 5;
