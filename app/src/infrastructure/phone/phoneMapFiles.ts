import Constants from 'expo-constants';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { MapFiles } from '../../application/tracks/basemap.ts';
import { basemapAsset } from '../basemapAsset.ts';

// On Android react-native-maps crashes without a Google Maps key, even with tiles of our own.
const canDrawNatively = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasMapsKey === true;

async function unpackTiles(tiles: Map<string, Uint8Array>): Promise<string> {
  const directory = new Directory(Paths.cache, `tiles-${basemapAsset().hash}`);
  for (const [name, bytes] of tiles) {
    const file = new File(directory, name);
    // A write that was interrupted, or that ran out of space, leaves a truncated file.
    if (file.exists && file.size === bytes.length) continue;
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
  }
  return directory.uri.replace(/\/$/, '');
}

export const phoneMapFiles: MapFiles = {
  async archive() {
    const { localUri, uri } = await basemapAsset().downloadAsync();
    return new File(localUri ?? uri).bytes();
  },
  ...(canDrawNatively && { unpackTiles }),
};
