import type { Flight } from '@yawstring/contract';
import { pointsOf } from '@yawstring/domain/tracks/track';
import { figuresOf } from '@yawstring/domain/tracks/trackFigures';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { loadTrack } from '../../../../application/tracks/trackFiles.ts';
import { EmptyState, Figures, Loading } from '../../../components/index.ts';
import { useSpace } from '../../../state/app.ts';
import { distanceText, heightText } from '../trackWords.ts';
import { FlightMap } from './FlightMap.tsx';
import { HeightProfile } from './HeightProfile.tsx';
import { useLoaded } from './useLoaded.ts';

/** Everything behind "Show map". Its code, the track and the tiles load only now. */
export function TrackMap({ flight: { id } }: { flight: Flight }) {
  const space = useSpace();
  const [width, setWidth] = useState(0);
  const { value, failure, retry } = useLoaded(
    useCallback(async () => {
      const points = pointsOf(await loadTrack(space, id));
      return { points, ...figuresOf(points) };
    }, [space, id]),
  );
  if (failure)
    return (
      <EmptyState
        icon="cloud-off"
        title="Couldn't load the track"
        text={failure.message}
        action={{ label: 'Retry', onPress: retry }}
      />
    );
  if (!value) return <Loading text="Fetching the track…" />;

  const { points, heights, flownMetres, furthestMetres } = value;
  return (
    // A screen that is covered by another reports no width.
    <View
      testID="track map"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {width > 0 && <FlightMap points={points} width={width} />}
      <Figures
        figures={[
          { label: 'Max height', value: heightText(heights?.highest) },
          { label: 'Above takeoff', value: heightText(heights && heights.highest - heights.first) },
        ]}
      />
      <Figures
        figures={[
          { label: 'Distance flown', value: distanceText(flownMetres) },
          { label: 'Furthest out', value: distanceText(furthestMetres) },
        ]}
      />
      {width > 0 && heights && (
        <HeightProfile
          points={points}
          lowest={heights.lowest}
          highest={heights.highest}
          panelWidth={width}
        />
      )}
    </View>
  );
}
