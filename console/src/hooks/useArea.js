import { useQuery } from '@tanstack/react-query';
import { fetchArea, fetchDestinations, fetchMeetingPoints } from '../services/areaApi';

export function useArea() {
  return useQuery({
    queryKey: ['area'],
    queryFn: fetchArea,
    staleTime: Infinity,
  });
}

export function useMeetingPoints() {
  return useQuery({ queryKey: ['area', 'meetingPoints'], queryFn: fetchMeetingPoints });
}

export function useDestinations() {
  return useQuery({ queryKey: ['area', 'destinations'], queryFn: fetchDestinations });
}
