// A module runs when it is first used, not at launch, so a start pays only for the screen it shows.
import { getDefaultConfig } from 'expo/metro-config';

const defaults = getDefaultConfig(__dirname);

export default {
  ...defaults,
  transformer: {
    ...defaults.transformer,
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
};
