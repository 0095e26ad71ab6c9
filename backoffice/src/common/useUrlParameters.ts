import { useSearchParams } from 'react-router';

/** A null, undefined or empty value removes the parameter. */
export type ParameterChanges = Record<string, string | null | undefined>;

type UpdateParameters = (changes: ParameterChanges, options?: { replace?: boolean }) => void;

function applyChanges(current: URLSearchParams, changes: ParameterChanges): URLSearchParams {
  const parameters = new URLSearchParams(current);
  for (const [name, value] of Object.entries(changes)) {
    if (value) parameters.set(name, value);
    else parameters.delete(name);
  }
  return parameters;
}

export function buildPath(pathname: string, parameters: ParameterChanges): string {
  return `${pathname}?${applyChanges(new URLSearchParams(), parameters)}`;
}

/** Returns the URL's query parameters, and a function that changes some and keeps the others. */
export function useUrlParameters(): [Record<string, string | undefined>, UpdateParameters] {
  const [parameters, setParameters] = useSearchParams();
  const updateParameters: UpdateParameters = (changes, options) => {
    // `parameters` is stale until the previous change has rendered, and `location` is not.
    const current = new URLSearchParams(location.search);
    setParameters(applyChanges(current, changes), { preventScrollReset: true, ...options });
  };
  return [Object.fromEntries(parameters), updateParameters];
}
