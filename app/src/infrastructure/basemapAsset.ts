import { Asset } from 'expo-asset';

/** Made by scripts/basemap.ts. */
export const basemapAsset = (): Asset => Asset.fromModule(require('../../assets/basemap.zip'));
