import Feather from '@expo/vector-icons/Feather';
import type { Ink } from '@yawstring/tokens';
import { usePalette } from '../../theme/theme.ts';

export type IconName = keyof typeof Feather.glyphMap;

/** Decoration only: the words beside it, or its button's name, carry the meaning. */
export function Icon({
  name,
  ink = 'ink',
  size = 22,
}: {
  name: IconName;
  ink?: Ink | 'onAccent';
  size?: number;
}) {
  return <Feather name={name} size={size} color={usePalette()[ink]} aria-hidden />;
}
