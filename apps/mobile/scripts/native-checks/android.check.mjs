import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import test from 'node:test';

import { findMatches, listFiles, listWidgetImageKeys } from './files.mjs';

const MAIN_DIRECTORY = 'android/app/src/main';
const xmlPaths = listFiles(MAIN_DIRECTORY, /\.xml$/);

/** Returns each resource that the app defines, as "type/name". */
function listDefinedResources() {
  const fileResources = listFiles(`${MAIN_DIRECTORY}/res`, /\.\w+$/).map((filePath) => {
    const [type] = path.basename(path.dirname(filePath)).split('-');
    return `${type}/${path.parse(filePath).name}`;
  });
  const declarations = [
    ...findMatches(xmlPaths, /<(bool|color|dimen|string|style) name="([\w.]+)"/g),
    ...findMatches(xmlPaths, /@\+(id)\/(\w+)/g),
  ];
  return [...fileResources, ...declarations.map(([, type, name]) => `${type}/${name}`)];
}

test('every Android resource that is referred to exists', () => {
  const references = [
    // AppCompat defines the resources whose names start with abc_.
    ...findMatches(xmlPaths, /[">]@(\w+)\/(?!abc_)([\w.]+)/g),
    ...findMatches(listFiles(MAIN_DIRECTORY, /\.kt$/), /(?<!android\.)\bR\.(\w+)\.(\w+)/g),
  ].map(([, type, name]) => `${type}/${name}`);
  const images = listWidgetImageKeys().map((key) => `drawable/widget_${key.replace(/[/-]/g, '_')}`);
  const definedResources = new Set(listDefinedResources());

  assert.deepEqual(
    [...references, ...images].filter((resource) => !definedResources.has(resource)),
    [],
  );
});

test('every class in the Android manifest exists', () => {
  const classPaths = findMatches(
    [`${MAIN_DIRECTORY}/AndroidManifest.xml`],
    /android:name="(\.[\w.]+)"/g,
  ).map(([, name]) => `${MAIN_DIRECTORY}/java/app/tenmoons${name.replaceAll('.', '/')}.kt`);

  assert.deepEqual(
    classPaths.filter((classPath) => !existsSync(classPath)),
    [],
  );
});

test('every relative path in the Gradle files exists', () => {
  const paths = ['android/settings.gradle', 'android/app/build.gradle'].flatMap((gradlePath) =>
    findMatches([gradlePath], /"(\.\.\/[^"]+)"/g).map(([, relativePath]) =>
      path.join(path.dirname(gradlePath), relativePath),
    ),
  );

  assert.deepEqual(
    paths.filter((filePath) => !existsSync(filePath)),
    [],
  );
});
