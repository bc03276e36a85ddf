export const PLACE_FEATURES = ['story', 'pictures', 'audioOrVideo', 'easyLanguage'] as const;

export type PlaceFeature = (typeof PLACE_FEATURES)[number];

/** Topics and categories are stored as exclusions, so that one published later is visible. */
export interface PlaceFilter {
  hiddenTopicIds: string[];
  hiddenCategories: { topicId: string; key: string }[];
  /** A place must have all of them. */
  requiredFeatures: PlaceFeature[];
}

export const EMPTY_FILTER: PlaceFilter = {
  hiddenTopicIds: [],
  hiddenCategories: [],
  requiredFeatures: [],
};
