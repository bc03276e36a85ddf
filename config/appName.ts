// JSON, because app.config.ts reads it too and cannot import TypeScript.
import settings from './appName.json';

export const APP_NAME = settings.appName;
