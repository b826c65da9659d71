import { useQuery } from '@tanstack/react-query';
import { fetchCalendar, fetchServiceTypes } from '../services/tariffsApi';

export function useServiceTypes() {
  return useQuery({ queryKey: ['tariffs', 'serviceTypes'], queryFn: fetchServiceTypes });
}

export function useCalendar() {
  return useQuery({ queryKey: ['tariffs', 'calendar'], queryFn: fetchCalendar });
}
