import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the paths under `directory` that match `pattern`. */
export function listFiles(directory, pattern) {
  return readdirSync(directory, { recursive: true })
    .map((name) => path.join(directory, name))
    .filter((filePath) => pattern.test(filePath));
}

export function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

/** Returns the match arrays of the global regular expression `pattern` in all of `filePaths`. */
export function findMatches(filePaths, pattern) {
  return filePaths.flatMap((filePath) => [...readText(filePath).matchAll(pattern)]);
}

/** Returns the key of every image that a timeline can name, such as "weeks/week-21". */
export function listWidgetImageKeys() {
  return ['weeks', 'sizes', 'moons'].flatMap((group) =>
    readdirSync(`src/assets/images/${group}`).map((name) => `${group}/${path.parse(name).name}`),
  );
}
