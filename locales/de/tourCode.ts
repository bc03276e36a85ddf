import { APP_NAME } from '@/config/appName';

import type { tourCode as english } from '../en/tourCode';

export const tourCode: typeof english = {
  label: 'Tour-Code',
  searching: 'Die Tour wird gesucht …',
  checkCode:
    'Prüfen Sie den Code mit Ihrer Lehrkraft. Vielleicht ist die Tour auch nicht mehr veröffentlicht.',
  instructions:
    'Ihre Klasse scannt diesen Code oder tippt ihn unter „Touren“ ein. Ein Konto ist nicht nötig.',
  worksheet: 'Arbeitsblatt drucken',
  worksheetHint: 'Weg, Stationen und Fragen auf A4. Öffnet sich im Browser.',
  qrLabel: 'QR-Code, der die Tour öffnet',
  shareMessage: `Tour „{{title}}“ mit ${APP_NAME}: Code {{code}} unter „Touren“ eingeben oder {{url}} öffnen`,
};
