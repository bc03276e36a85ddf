export const placeRow = {
  personCount_one: '{{count}}\u00a0person',
  personCount_other: '{{count}}\u00a0people',
  readingTime: '{{duration}} read',
  pictureCount_one: '{{count}} picture',
  pictureCount_other: '{{count}} pictures',
  audio: 'Audio',
  video: 'Video',
};
