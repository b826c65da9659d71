import Mapbox from '@rnmapbox/maps';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MapUnavailable } from '../components/map/MapUnavailable';
import { CAMERA_DURATION_MS, createBlankStyle, MAX_ZOOM } from '../components/map/mapStyle';
import { toPoint, toPosition } from '../utils/geometry';

export const STYLE_TIMEOUT_MS = 5000;
export const VIEWPORT_DELAY_MS = 120;
const ORNAMENT_MARGIN = 8;
const LOGO_WIDTH = 88;
const LAYER_COMPONENTS = { fill: Mapbox.FillLayer, line: Mapbox.LineLayer };

/** Converts style-specification keys (`line-width`) to the library's keys (`lineWidth`). */
function toLayerStyle({ layout, paint }) {
  return Object.fromEntries(
    Object.entries({ ...layout, ...paint }).map(([key, value]) => [
      key.replace(/-(\w)/g, (_match, letter) => letter.toUpperCase()),
      value,
    ]),
  );
}

function toCameraStop({ bounds, center, zoom, padding }) {
  const target = bounds
    ? { bounds: { sw: bounds.slice(0, 2), ne: bounds.slice(2) } }
    : { centerCoordinate: toPosition(center), zoomLevel: zoom };
  return {
    ...target,
    padding: {
      paddingTop: padding.top,
      paddingRight: padding.right,
      paddingBottom: padding.bottom,
      paddingLeft: padding.left,
    },
  };
}

// Memoised because ShapeSource serialises `shape` on every render.
const Source = memo(function Source({ source }) {
  return (
    <Mapbox.ShapeSource id={source.id} shape={source.data}>
      {source.layers.map((layer) => {
        const Layer = LAYER_COMPONENTS[layer.type];
        return <Layer key={layer.id} id={layer.id} style={toLayerStyle(layer)} />;
      })}
    </Mapbox.ShapeSource>
  );
});

function Marker({ point, anchor, isPressable = false, children }) {
  return (
    <Mapbox.MarkerView
      coordinate={toPosition(point)}
      anchor={anchor}
      allowOverlap
      pointerEvents={isPressable ? 'auto' : 'none'}
    >
      {children}
    </Mapbox.MarkerView>
  );
}

/** Mapbox draws no layer until a style loads, so a failed or slow style is replaced inline. */
function useStyleProps(isDark, backgroundColor) {
  const [status, setStatus] = useState('loading');

  useEffect(() => {
    if (status !== 'loading') return undefined;
    const timer = setTimeout(() => setStatus('failed'), STYLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status]);

  if (status === 'failed') return { styleJSON: JSON.stringify(createBlankStyle(backgroundColor)) };
  return {
    styleURL: isDark ? Mapbox.StyleURL.Dark : Mapbox.StyleURL.Light,
    onDidFinishLoadingStyle: () => setStatus('loaded'),
    // Also fires for a single failed tile, which must not discard a loaded style.
    onMapLoadingError: () => setStatus((current) => (current === 'loaded' ? current : 'failed')),
  };
}

/** Debounces camera events. `onMapIdle` alone waits for tiles, which would delay the pins. */
function useViewportReporter(onViewportChange) {
  const timerRef = useRef(null);
  useEffect(() => () => clearTimeout(timerRef.current), []);
  return function reportViewport({ properties: { zoom, bounds } }) {
    const viewport = { zoom, bounds: [...bounds.sw, ...bounds.ne] };
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => onViewportChange(viewport), VIEWPORT_DELAY_MS);
  };
}

function MapboxView({
  sources,
  camera,
  isDark,
  backgroundColor,
  ornamentOffset,
  onPress,
  onViewportChange,
  children,
}) {
  const styleProps = useStyleProps(isDark, backgroundColor);
  const reportViewport = useViewportReporter(onViewportChange);
  const cameraStop = useMemo(() => toCameraStop(camera), [camera]);
  const [initialStop] = useState(cameraStop);
  const [cameraControl, setCameraControl] = useState(null);
  const bottom = ornamentOffset + ORNAMENT_MARGIN;

  // Imperative, because equal `Camera` props would not undo a pan.
  useEffect(() => {
    cameraControl?.setCamera({
      ...cameraStop,
      animationMode: 'easeTo',
      animationDuration: cameraStop === initialStop ? 0 : CAMERA_DURATION_MS,
    });
  }, [cameraControl, cameraStop, initialStop]);

  return (
    <Mapbox.MapView
      {...styleProps}
      style={StyleSheet.absoluteFill}
      projection="mercator"
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom, left: ORNAMENT_MARGIN }}
      attributionPosition={{ bottom, left: ORNAMENT_MARGIN + LOGO_WIDTH }}
      onPress={(feature) => onPress?.(toPoint(feature.geometry.coordinates))}
      onMapIdle={reportViewport}
      onCameraChanged={reportViewport}
    >
      <Mapbox.Camera ref={setCameraControl} defaultSettings={initialStop} maxZoomLevel={MAX_ZOOM} />
      {sources.map((source) => (
        <Source key={source.id} source={source} />
      ))}
      {children}
    </Mapbox.MapView>
  );
}

/** Returns the map adapter that `AreaMap` documents. Without `accessToken` it shows a notice. */
export function createMapboxMap(accessToken) {
  if (!accessToken) return { MapView: MapUnavailable, Marker };

  const initialization = Mapbox.setAccessToken(accessToken).then(() =>
    Mapbox.setTelemetryEnabled(false),
  );

  // The native view crashes when it is created before the access token is set.
  function MapView(props) {
    const [isInitialized, setIsInitialized] = useState(false);
    useEffect(() => {
      initialization.then(() => setIsInitialized(true));
    }, []);
    return isInitialized ? <MapboxView {...props} /> : null;
  }

  return { MapView, Marker };
}
