/** For mails and web pages. The app has its name in config/appName.json. */
export const APP_NAME = 'Stadtspur';
