import { APP_NAME } from '@/config/appName';

export const tourCode = {
  label: 'Tour code',
  searching: 'Looking for the tour…',
  checkCode: 'Check the code with your teacher. The tour may also no longer be published.',
  instructions: 'Your class scans this, or types the code under Tours. They need no account.',
  worksheet: 'Print the worksheet',
  worksheetHint: 'Route, stops and questions on A4. Opens in your browser.',
  qrLabel: 'QR code that opens the tour',
  shareMessage: `Walk “{{title}}” with ${APP_NAME}. Enter the code {{code}} under Tours, or open {{url}}`,
};
