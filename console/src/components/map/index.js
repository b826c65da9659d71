export { default as BaseMap } from './BaseMap';
export { useMap } from './MapContext';
export { default as MapLine } from './MapLine';
export { default as MapMarker } from './MapMarker';
export { default as MapRoute } from './MapRoute';
