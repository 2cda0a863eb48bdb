import type { TrackPoint } from '@yawstring/domain/tracks/track';
import { getClubTime } from '@yawstring/format';
import { space } from '@yawstring/tokens';
import { useMemo } from 'react';
import Svg, { Line, Path } from 'react-native-svg';
import { Inline, Section, Stack, Text } from '../../../components/index.ts';
import { useClub } from '../../../state/records.ts';
import { usePalette } from '../../../theme/theme.ts';
import { heightText } from '../trackWords.ts';
import { visiblePath } from './camera.ts';

const HEIGHT = 112;
const INSET = 2;
// Keeps a level run from being drawn as mountains of noise.
const LEAST_SPAN_M = 50;

interface Props {
  points: TrackPoint[];
  lowest: number;
  highest: number;
  panelWidth: number;
}

export function HeightProfile({ points, lowest, highest, panelWidth }: Props) {
  const { zone } = useClub();
  const { info, edge } = usePalette();
  const width = panelWidth - 2 * space.md;
  const [start, end] = [points[0]?.time ?? 0, points.at(-1)?.time ?? 0];
  const top = Math.max(highest, lowest + LEAST_SPAN_M);
  const line = useMemo(
    () =>
      visiblePath(
        points.filter(({ alt_m }) => alt_m !== undefined),
        ({ time, alt_m = lowest }) => [
          (width * (time - start)) / (end - start || 1),
          INSET + ((HEIGHT - 2 * INSET) * (top - alt_m)) / (top - lowest),
        ],
        { width, height: HEIGHT },
      ),
    [points, width, start, end, lowest, top],
  );

  return (
    <Section>
      <Stack
        gap="xs"
        accessible
        role="img"
        aria-label={`Height profile, from ${heightText(lowest)} up to ${heightText(highest)}`}
      >
        <Inline spread>
          <Text as="smallCode">{heightText(top)}</Text>
          <Text as="label">GPS height</Text>
        </Inline>
        <Svg width={width} height={HEIGHT} aria-hidden>
          {[INSET, HEIGHT - INSET].map((y) => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={edge} strokeDasharray="2 5" />
          ))}
          <Path d={line && `${line}V${HEIGHT - INSET}H0Z`} fill={info} fillOpacity={0.15} />
          <Path d={line} fill="none" stroke={info} strokeWidth={2} strokeLinejoin="round" />
        </Svg>
        <Inline spread>
          <Text as="smallCode">{heightText(lowest)}</Text>
          <Text as="smallCode">
            {getClubTime(start, zone)}–{getClubTime(end, zone)}
          </Text>
        </Inline>
      </Stack>
    </Section>
  );
}
