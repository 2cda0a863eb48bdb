import Svg, { Path } from 'react-native-svg';
import { usePalette } from '../../theme/theme.ts';
import { Inline } from './Stack.tsx';
import { Text } from './Text.tsx';

/** The name beside its picture: a canopy seen from the seat, with the string taped to it. */
export function Wordmark({ large }: { large?: boolean }) {
  const { ink, go } = usePalette();
  const size = large ? 64 : 40;
  return (
    <Inline>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 64 64"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d="M6 54C6 24 17 8 32 8s26 16 26 46c-8-3-16-4-26-4S14 51 6 54Z"
          stroke={ink}
          strokeWidth={3}
        />
        <Path d="M32 41c-4-6 4-9 0-14s1-7 0-10" stroke={go} strokeWidth={3.5} />
        <Path d="M27 42h10" stroke={ink} strokeWidth={4} />
      </Svg>
      <Text as="title" allowFontScaling={false} style={{ fontSize: size * 0.8, lineHeight: size }}>
        Yawstring
      </Text>
    </Inline>
  );
}
