import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export function resolveFromRoot(relativePath: string): string {
  return path.join(ROOT_DIRECTORY, relativePath);
}

/** Returns the path of an executable in the server's virtual environment. */
export function getServerExecutable(name: string): string {
  return resolveFromRoot(`server/.venv/bin/${name}`);
}
