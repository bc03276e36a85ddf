import { ACCOUNT_SCREENS } from './account';
import { ADMIN_SCREENS } from './admin';
import { AUTHORING_SCREENS } from './authoring';
import { EXPLORING_SCREENS } from './exploring';
import { MAP_SCAN_SCREENS } from './mapScans';
import type { Scene, Screen } from './types';
import { WALKING_SCREENS } from './walking';
import { WALK_SCREENS } from './walks';

export const SCREENS: Screen[] = [
  ...EXPLORING_SCREENS,
  ...WALKING_SCREENS,
  ...WALK_SCREENS,
  ...ACCOUNT_SCREENS,
  ...AUTHORING_SCREENS,
  ...ADMIN_SCREENS,
  ...MAP_SCAN_SCREENS,
];

/** Every screen in every state, named `screen.state`. */
export const SCENES: Scene[] = SCREENS.flatMap(({ states, ...screen }) =>
  Object.entries({ default: {}, ...states }).map(([stateName, state]) => ({
    ...screen,
    ...state,
    name: `${screen.name}.${stateName}`,
  })),
);
