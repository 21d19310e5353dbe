// What Expo builds: the web app, and the iOS and Android projects.
import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Children Storytelling',
  slug: 'children-storytelling',
  scheme: 'storytelling',
  version: '0.1.0',
  userInterfaceStyle: 'light',
  experiments: { reactCompiler: true },
  ios: { supportsTablet: true },
  web: { output: 'single' },
};

export default config;
