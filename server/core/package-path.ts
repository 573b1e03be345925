import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** This module runs from `server/core` in a checkout, and from a bundle in an installed package. */
function findRoot(directory: string): string {
  return existsSync(join(directory, 'server', 'gallery')) ? directory : findRoot(dirname(directory));
}

const root = findRoot(dirname(fileURLToPath(import.meta.url)));

/** A file that ships with the server. */
export const packagePath = (path: string) => join(root, path);
