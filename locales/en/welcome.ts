export const welcome = {
  title: 'History, where it happened.',
  points: {
    explore: {
      title: 'Places, pictures and audio tours',
      text: 'Read what happened around you, or let a tour tell you as you walk.',
    },
    location: {
      title: 'Why we ask for your location',
      text: 'To show places near you, guide you there and play each stop when you arrive. It is your choice.',
    },
    map: {
      title: 'The map comes from Yandex',
      text: 'Yandex then receives your IP address, device data and the area you view, possibly in Russia. Lists and tours work without it.',
    },
  },
  continueWithMap: 'Continue with the map',
  continueWithoutMap: 'Continue without the map',
};
