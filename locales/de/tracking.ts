import { APP_NAME } from '@/config/appName';

import type { tracking as english } from '../en/tracking';

export const tracking: typeof english = {
  notificationTitle: `${APP_NAME} führt Sie`,
  notificationBody: 'Ihr Standort wird genutzt, bis Sie die Tour oder die Navigation beenden.',
};
