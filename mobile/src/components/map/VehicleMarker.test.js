import { render, screen } from '@testing-library/react-native';
import { fakeMap } from '../../../test/fakes/fakeMap';
import { advanceTime } from '../../../test/renderApp';
import { AdaptersContext } from '../../hooks/adapters';
import { MOVEMENT_DURATION_MS, VehicleMarker } from './VehicleMarker';

const START = { lat: 44.9, lng: 6.6 };
const END = { lat: 44.91, lng: 6.61 };

const getPoint = () => screen.getByTestId('marker').props.point;

async function moveVehicle(elapsedMs) {
  const wrapper = ({ children }) => (
    <AdaptersContext value={{ map: fakeMap }}>{children}</AdaptersContext>
  );
  render(<VehicleMarker point={START} />, { wrapper });
  screen.rerender(<VehicleMarker point={END} />);
  await advanceTime(elapsedMs);
}

test('the marker passes between two positions', async () => {
  await moveVehicle(MOVEMENT_DURATION_MS / 2);

  expect(getPoint().lat).toBeGreaterThan(START.lat);
  expect(getPoint().lat).toBeLessThan(END.lat);
});

test('the marker stops at the new position', async () => {
  await moveVehicle(MOVEMENT_DURATION_MS + 100);

  expect(getPoint()).toEqual(END);
});
