import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { fetchAreaData, fetchImport, fetchImports, uploadImportFile } from '../services/areaApi';
import { useAction } from './useAction';
import { usePaginatedQuery } from './usePaginatedQuery';

const POLL_INTERVAL_MS = 700;

const isRunning = (areaImport) => areaImport.state === 'running';

export function useAreaData() {
  return useQuery({ queryKey: ['area', 'data'], queryFn: fetchAreaData });
}

export function useImportList() {
  return usePaginatedQuery({
    queryKey: ['area', 'imports'],
    fetchPage: fetchImports,
    refetchInterval: ({ state }) => (state.data?.items.some(isRunning) ? POLL_INTERVAL_MS : false),
  });
}

/** Returns the current state of `initialImport`, which is reloaded until it ends. */
export function useTrackedImport(initialImport) {
  return useQuery({
    queryKey: ['area', 'import', initialImport.id],
    queryFn: () => fetchImport(initialImport.id),
    initialData: initialImport,
    refetchInterval: ({ state }) => (isRunning(state.data) ? POLL_INTERVAL_MS : false),
  }).data;
}

export function useImportUpload(kind, file) {
  const [progress, setProgress] = useState(0);
  const abortControllerRef = useRef(null);
  const upload = useAction(() => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress(0);
    return uploadImportFile({ kind, file, signal, onProgress: setProgress });
  });
  return { ...upload, progress, abort: () => abortControllerRef.current?.abort() };
}
