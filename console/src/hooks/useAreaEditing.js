import { useQuery } from '@tanstack/react-query';
import { listDestinations, listMeetingPoints } from '../services/areaApi';

export function useMeetingPoints() {
  return useQuery({ queryKey: ['area', 'meetingPoints'], queryFn: listMeetingPoints });
}

export function useDestinations() {
  return useQuery({ queryKey: ['area', 'destinations'], queryFn: listDestinations });
}
