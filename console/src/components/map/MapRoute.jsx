import MapLine from './MapLine';
import MapMarker from './MapMarker';

/** A line of `[lng, lat]`, with a ring at its start and a square at its end. */
export default function MapRoute({ coordinates }) {
  const [startLng, startLat] = coordinates[0];
  const [endLng, endLat] = coordinates.at(-1);
  return (
    <>
      <MapLine coordinates={coordinates} />
      <MapMarker lat={startLat} lng={startLng}>
        <div className="size-[18px] rounded-full border-4 border-primary bg-white" />
      </MapMarker>
      <MapMarker lat={endLat} lng={endLng}>
        <div className="size-4 rounded-sm border-2 border-white bg-deep" />
      </MapMarker>
    </>
  );
}
