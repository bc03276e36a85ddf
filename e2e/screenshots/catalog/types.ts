import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { Device, DeviceOptions } from '../../support/Device';
import type { AccountName, SampleContent } from '../sampleContent';

export type BodyFactory = (content: SampleContent) => object;

/** `pending` never answers, a number is an error status, and anything else replaces the body. */
export type ResponseStub = 'pending' | number | BodyFactory | object;

export interface ActionContext {
  content: SampleContent;
  device: Device;
  page: Page;
  /** Presses the topmost button whose name contains `name`. */
  press(name: string | RegExp): Promise<void>;
  t: TFunction;
}

export interface ScreenState extends Pick<DeviceOptions, 'location' | 'preferences'> {
  /** Defaults to a visitor without an account. */
  account?: AccountName;
  /** Replaces the route's path, where that has parameters. */
  getPath?(content: SampleContent): string;
  /** Keyed by API path, in which `*` matches one segment. */
  stubs?: Record<string, ResponseStub>;
  /** Starts without a connection and with an empty cache. */
  isOffline?: boolean;
  /** Fills the texts of every API response to their limits. */
  hasLongestContent?: boolean;
  /** Leads from the opened screen to the state. */
  act?(context: ActionContext): Promise<void>;
}

export interface Screen extends ScreenState {
  name: string;
  /** The file under `app/`, without its extension. */
  route: string;
  /** Each one overrides the screen's own properties. */
  states?: Record<string, ScreenState>;
}

/** One screen in one state. */
export type Scene = Omit<Screen, 'states'>;
