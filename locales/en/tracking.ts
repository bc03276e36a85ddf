import { APP_NAME } from '@/config/appName';

export const tracking = {
  notificationTitle: `${APP_NAME} is guiding you`,
  notificationBody: 'Your location is used until you end the tour or the directions.',
};
