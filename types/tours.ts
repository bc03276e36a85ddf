import type { Tour } from './api';

export interface TourCopy {
  tour: Tour;
  /** When the phone first received this content, in epoch milliseconds. */
  receivedAtMs: number;
}
