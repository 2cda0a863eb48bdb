import { Archivo_400Regular } from '@expo-google-fonts/archivo/400Regular';
import { Archivo_600SemiBold } from '@expo-google-fonts/archivo/600SemiBold';
import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { JetBrainsMono_500Medium } from '@expo-google-fonts/jetbrains-mono/500Medium';
import Feather from '@expo/vector-icons/Feather';
import { loadAsync } from 'expo-font';
import { ignoreFailure } from '../../application/storedJson.ts';

/** A font that fails to load must not keep anyone from their records. */
export const loadFonts = (): Promise<void> =>
  ignoreFailure(
    loadAsync({
      Archivo_400Regular,
      Archivo_600SemiBold,
      BebasNeue_400Regular,
      JetBrainsMono_500Medium,
      ...Feather.font,
    }),
  );
