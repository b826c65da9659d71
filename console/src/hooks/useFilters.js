import { useSearchParams } from 'react-router-dom';

/**
 * Keeps the filters called `names` in the URL. `values` has a string for each name, and `params`
 * has only the non-empty ones, for the API.
 */
export function useFilters(names) {
  const [searchParams, setSearchParams] = useSearchParams();
  const entries = names.map((name) => [name, searchParams.get(name) ?? '']);
  const activeEntries = entries.filter(([, value]) => value !== '');

  function update(changes) {
    const nextParams = new URLSearchParams(searchParams);
    for (const [name, value] of Object.entries(changes)) {
      if (value) nextParams.set(name, value);
      else nextParams.delete(name);
    }
    setSearchParams(nextParams, { replace: true });
  }

  return {
    values: Object.fromEntries(entries),
    params: Object.fromEntries(activeEntries),
    isActive: activeEntries.length > 0,
    update,
    clear: () => update(Object.fromEntries(names.map((name) => [name, '']))),
  };
}
