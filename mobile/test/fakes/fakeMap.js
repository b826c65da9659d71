import { useEffect } from 'react';
import { View } from 'react-native';

// Close enough for every meeting point to have its own pin.
const VIEWPORT = { zoom: 17, bounds: [6.3, 44.7, 6.9, 45.2] };

/** Exposes `camera`, `sources` and `onPress` as props of the element with test id "map". */
function MapView({ camera, sources, onPress, onViewportChange, children }) {
  useEffect(() => {
    onViewportChange(VIEWPORT);
  }, [onViewportChange]);
  return (
    <>
      <View testID="map" camera={camera} sources={sources} onPress={onPress} />
      {children}
    </>
  );
}

function Marker({ point, children }) {
  return (
    <View testID="marker" point={point}>
      {children}
    </View>
  );
}

export const fakeMap = { MapView, Marker };
