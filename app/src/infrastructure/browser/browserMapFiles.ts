import axios from 'axios';
import type { MapFiles } from '../../application/tracks/basemap.ts';
import { basemapAsset } from '../basemapAsset.ts';

export const browserMapFiles: MapFiles = {
  async archive() {
    const { data } = await axios.get<ArrayBuffer>(basemapAsset().uri, {
      responseType: 'arraybuffer',
    });
    return new Uint8Array(data);
  },
};
