import * as de from './de';
import * as en from './en';

export const resources = { de: { translation: de }, en: { translation: en } };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}
