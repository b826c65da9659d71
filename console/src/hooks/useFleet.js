import { useQuery } from '@tanstack/react-query';
import { fetchDrivers, fetchVehicles } from '../services/fleetApi';

export function useVehicles() {
  return useQuery({ queryKey: ['fleet', 'vehicles'], queryFn: fetchVehicles });
}

export function useDrivers() {
  return useQuery({ queryKey: ['fleet', 'drivers'], queryFn: fetchDrivers });
}
