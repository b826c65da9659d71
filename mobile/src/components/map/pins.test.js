import { AREA, BRIANCON_STATION, CHANTEMERLE } from '../../../test/fixtures/area';
import { createPinIndex, listPins } from './pins';

const index = createPinIndex(AREA.meeting_points);
const listPinsAtZoom = (zoom) => listPins(index, { zoom, bounds: AREA.bounds });

test('overlapping meeting points form one pin that is labelled with their commune', () => {
  const [cluster] = listPinsAtZoom(10);

  expect(cluster.meetingPoints).toHaveLength(2);
  expect(cluster.label).toBe('Briançon');
});

test('a cluster splits at its expansion zoom', () => {
  const [cluster] = listPinsAtZoom(10);

  expect(listPinsAtZoom(cluster.expansionZoom)).toHaveLength(3);
});

test('at street zoom each pin is labelled with its own name', () => {
  const labels = listPinsAtZoom(16).map((pin) => pin.label);

  expect(labels.sort()).toEqual(['Briançon station', 'Chantemerle', 'Les Toulouzannes']);
});

test('a label moves to the left when another pin is on its right', () => {
  const pin = listPinsAtZoom(15).find(({ id }) => id === BRIANCON_STATION.id);

  expect(pin.labelSide).toBe('left');
});

test('a label avoids the locate button', () => {
  const { lat, lng } = CHANTEMERLE;
  // The pin is about 140 px from the right edge and 35 px from the bottom.
  const bounds = [lng - 0.01, lat - 0.0005, lng + 0.003, lat + 0.01];

  const [pin] = listPins(index, { zoom: 15, bounds });

  expect(pin.labelSide).toBe('left');
});

test('meeting points outside the viewport have no pin', () => {
  const pins = listPins(index, { zoom: 15, bounds: [6.58, 44.93, 6.6, 44.94] });

  expect(pins.map((pin) => pin.id)).toEqual([CHANTEMERLE.id]);
});

test('the number of pins is limited', () => {
  const meetingPoints = Array.from({ length: 500 }, (_, pointIndex) => ({
    ...CHANTEMERLE,
    id: String(pointIndex),
    lat: 44.81 + pointIndex * 0.0005,
  }));

  const pins = listPins(createPinIndex(meetingPoints), { zoom: 17, bounds: AREA.bounds });

  expect(pins).toHaveLength(60);
});
