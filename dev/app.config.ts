import type { ExpoConfig } from 'expo/config';

import packageJson from '../package.json';

const config: ExpoConfig = {
  name: 'Stadtspur preview',
  slug: 'stadtspur-preview',
  version: packageJson.version,
  platforms: ['web'],
  web: { bundler: 'metro', output: 'single' },
};

export default config;
