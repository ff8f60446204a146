import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import test from 'node:test';

import { findMatches, listFiles, readText } from './files.mjs';

test('every native library autolinks on both platforms', () => {
  const { dependencies } = JSON.parse(execFileSync('react-native', ['config']));
  const libraries = Object.values(dependencies);
  const unlinkedLibraries = libraries.filter(
    ({ platforms }) => !platforms.ios || !platforms.android,
  );

  assert.notEqual(libraries.length, 0);
  assert.deepEqual(
    unlinkedLibraries.map(({ name }) => name),
    [],
  );
});

test('both bridge modules implement every method that codegen declares', () => {
  const specPaths = listFiles('build/codegen', /NativeWidgetBridgeSpec\.java$/);
  const methodNames = findMatches(specPaths, /abstract void (\w+)/g).map(([, name]) => name);

  assert.notEqual(methodNames.length, 0);
  for (const name of methodNames) {
    assert.match(
      readText('android/app/src/main/java/app/tenmoons/widget/WidgetBridgeModule.kt'),
      new RegExp(`override fun ${name}\\(`),
    );
    assert.match(readText('ios/Tenmoons/WidgetBridgeModule.mm'), new RegExp(`\\(void\\)${name}:`));
  }
});
