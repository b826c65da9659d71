import { apiClient } from './apiClient';

const VEHICLES_URL = '/operator/vehicles';
const DRIVERS_URL = '/operator/drivers';

export const fetchVehicles = () => apiClient.get(VEHICLES_URL);
export const createVehicle = (vehicle) => apiClient.post(VEHICLES_URL, vehicle);
export const updateVehicle = (vehicleId, vehicle) =>
  apiClient.put(`${VEHICLES_URL}/${vehicleId}`, vehicle);
export const fetchDrivers = () => apiClient.get(DRIVERS_URL);
export const createDriver = (driver) => apiClient.post(DRIVERS_URL, driver);
export const updateDriver = (driverId, changes) =>
  apiClient.patch(`${DRIVERS_URL}/${driverId}`, changes);
