import { Platform } from 'react-native';

/** Registers the suite only under the preset of `platform`. */
export function describeOn(platform, defineSuite) {
  if (Platform.OS === platform) describe(platform, defineSuite);
}
