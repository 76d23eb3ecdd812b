import { Image } from 'expo-image';
import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/services/services-context';

import { MarkLayer } from '../canvas/mark-layer';
import { getRectStyle, LEFT_TO_RIGHT } from '../canvas/physical-layout';
import { createRect } from '../model/geometry';
import type { Orientation } from '../model/orientation';
import type { SurfaceContent } from './export-image';

export interface ExportSurfaceProps extends SurfaceContent {
  orientation: Orientation;
  /** Receives the view to capture once every tile has loaded. */
  onLoad: (view: View) => void;
  onError: (error: Error) => void;
}

/** The output at one device pixel per source pixel. Its parent clips it, so it is laid out but never seen. */
export function ExportSurface({ surface, tiles, orientation, onLoad, onError }: ExportSurfaceProps): ReactElement {
  const { files } = useServices();
  const viewRef = useRef<View>(null);
  const loadedPathsRef = useRef(new Set<string>());

  function handleTileLoad(path: string): void {
    loadedPathsRef.current.add(path);
    if (loadedPathsRef.current.size === tiles.length && viewRef.current) onLoad(viewRef.current);
  }

  return (
    <View aria-hidden style={[styles.clip, LEFT_TO_RIGHT]}>
      <View ref={viewRef} collapsable={false} style={getRectStyle(createRect(surface))}>
        {tiles.map(({ path, frame, marks, sourceToTile }) => (
          <View key={path} style={[styles.tile, getRectStyle(frame)]}>
            <Image
              testID="export-tile"
              source={{ uri: files.getUri(path) }}
              contentFit="fill"
              allowDownscaling={false}
              cachePolicy="none"
              loading="eager"
              onLoad={() => handleTileLoad(path)}
              onError={({ error }) => onError(new Error(`Cannot load the tile at path ${path}: ${error}`))}
              style={StyleSheet.absoluteFill}
            />
            <MarkLayer marks={marks} matrix={sourceToTile} orientation={orientation} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', top: 0, width: 1, height: 1, overflow: 'hidden', pointerEvents: 'none' },
  tile: { overflow: 'hidden' },
});
