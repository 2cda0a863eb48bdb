import {
  DEEPEST_TILE_ZOOM,
  tileName,
  tilesBetween,
  worldMetresAt,
} from '@yawstring/domain/tracks/tiles';
import { palettes } from '@yawstring/tokens';
import { strFromU8 } from 'fflate';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Svg, { Circle, G, Image, Path } from 'react-native-svg';
import type { Basemap } from '../../../../application/tracks/basemap.ts';
import { textWidth, usePalette } from '../../../theme/theme.ts';
import {
  cornersOf,
  dragged,
  projectionOf,
  visiblePath,
  worldPixels,
  zoomed,
  type Camera,
} from './camera.ts';
import { keyOf, MapMark } from './MapMark.tsx';
import { ringRadii, roomFor, tileOpacity, type MapProps } from './scene.ts';

// The tiles are light; over a dark card a trace of them gives a dark map.
const DARK_THEME_OPACITY = 0.16;

function Tiles({ camera, basemap }: { camera: Camera; basemap: Basemap }) {
  const z = Math.min(DEEPEST_TILE_ZOOM, Math.ceil(camera.zoom));
  const tiles = tilesBetween(...cornersOf(camera), z);
  const pictures = basemap.pictures(tiles);
  // Half a pixel of overlap hides the seams.
  const size = worldPixels(camera) / 2 ** z + 0.5;
  const strength = usePalette() === palettes.dark ? DARK_THEME_OPACITY : 1;
  return (
    <G opacity={strength * tileOpacity(camera)}>
      {tiles.map((tile) => {
        const [x, y] = projectionOf(camera)({ x: tile.x / 2 ** z, y: tile.y / 2 ** z });
        const png = pictures.get(tileName(tile));
        const href = png && `data:image/png;base64,${btoa(strFromU8(png, true))}`;
        return (
          <Image key={`${z}/${tile.x}/${tile.y}`} {...{ x, y, href }} width={size} height={size} />
        );
      })}
    </G>
  );
}

/** The map where react-native-maps cannot draw: in a browser, and on Android without a key. */
export function TileMap({ scene, camera, move, marks, basemap }: MapProps) {
  const { info, edge } = usePalette();
  const { width, height } = camera;
  const project = projectionOf(camera);
  const [cx, cy] = project(scene.ringCentre);
  const gestures = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pan()
          .runOnJS(true)
          .minDistance(2)
          .averageTouches(true)
          .onChange(({ changeX, changeY }) => move((from) => dragged(from, [changeX, changeY]))),
        Gesture.Pinch()
          .runOnJS(true)
          .onChange(({ scaleChange, focalX, focalY }) =>
            move((from) => zoomed(from, Math.log2(scaleChange), [focalX, focalY])),
          ),
      ),
    [move],
  );

  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={{ width, height }}>
          <Svg width={width} height={height} style={styles.untouched} aria-hidden>
            {basemap && <Tiles camera={camera} basemap={basemap} />}
            {ringRadii(camera).map((metres) => (
              <Circle
                key={metres}
                {...{ cx, cy }}
                r={(metres / worldMetresAt(scene.ringCentre)) * worldPixels(camera)}
                fill="none"
                stroke={edge}
                strokeDasharray="2 5"
              />
            ))}
            <Path
              testID="track"
              d={visiblePath(scene.path, project, camera)}
              fill="none"
              stroke={info}
              strokeWidth={2.5}
              strokeLinejoin="round"
            />
          </Svg>
          {marks.map((mark) => {
            const [[left, top], room] = [project(mark), roomFor(mark)];
            const around = {
              width: textWidth(room.width),
              height: textWidth(room.height),
              marginLeft: textWidth(-room.width / 2),
              marginTop: textWidth(-room.height / 2),
            };
            return (
              <View
                key={keyOf(mark)}
                style={[styles.mark, styles.untouched, around, { left, top }]}
              >
                <MapMark {...mark} />
              </View>
            );
          })}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  untouched: { pointerEvents: 'none' },
});
