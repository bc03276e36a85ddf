export const tracking = {
  notificationTitle: 'Stadtspur is guiding you',
  notificationBody: 'Your location is used until you end the tour or the directions.',
};
