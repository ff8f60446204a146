import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import test from 'node:test';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { XcodeProject } from '@bacons/xcode';

import { findMatches, listFiles, listWidgetImageKeys, readText } from './files.mjs';

const SOURCE_DIRECTORIES = ['ios/Tenmoons', 'ios/TenmoonsWidget', 'ios/Shared'];
const { targets } = XcodeProject.open('ios/Tenmoons.xcodeproj/project.pbxproj').rootObject.props;

function listSourceFiles(pattern) {
  return SOURCE_DIRECTORIES.flatMap((directory) => listFiles(directory, pattern));
}

/** Returns the path of each source file and resource of `target`. */
function listTargetFiles(target) {
  return [target.getSourcesBuildPhase(), target.getResourcesBuildPhase()]
    .flatMap((phase) => phase.props.files)
    .map((buildFile) => path.relative('.', buildFile.props.fileRef.getRealPath()));
}

/** The parser reports a missing token, such as `)`, as a leaf with no text. */
function findSyntaxErrors(node) {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node] : node.children().flatMap(findSyntaxErrors);
}

test('every Swift file parses', () => {
  registerDynamicLanguage({ swift });
  const errorLocations = listSourceFiles(/\.swift$/).flatMap((filePath) =>
    findSyntaxErrors(parse('swift', readText(filePath)).root()).map(
      (node) => `${filePath}:${node.range().start.line + 1}`,
    ),
  );

  assert.deepEqual(errorLocations, []);
});

test('every file that an Xcode target refers to exists', () => {
  const settingPaths = targets
    .flatMap((target) => target.props.buildConfigurationList.props.buildConfigurations)
    .flatMap(({ props: { buildSettings } }) => [
      `ios/${buildSettings.INFOPLIST_FILE}`,
      `ios/${buildSettings.CODE_SIGN_ENTITLEMENTS}`,
    ]);
  const paths = [...targets.flatMap(listTargetFiles), ...settingPaths];

  assert.deepEqual(
    paths.filter((filePath) => !existsSync(filePath)),
    [],
  );
});

test('every iOS source file belongs to a target', () => {
  const targetFiles = new Set(targets.flatMap(listTargetFiles));

  assert.deepEqual(
    listSourceFiles(/\.(swift|mm)$/).filter((filePath) => !targetFiles.has(filePath)),
    [],
  );
});

test('every image that an asset catalog or a timeline refers to exists', () => {
  const imageSets = listWidgetImageKeys().map(
    (key) => `ios/TenmoonsWidget/Images.xcassets/${key}.imageset/Contents.json`,
  );
  const imagePaths = listSourceFiles(/Contents\.json$/).flatMap((contentsPath) =>
    findMatches([contentsPath], /"filename": "([^"]+)"/g).map(([, name]) =>
      path.join(path.dirname(contentsPath), name),
    ),
  );

  assert.deepEqual(
    [...imageSets, ...imagePaths].filter((filePath) => !existsSync(filePath)),
    [],
  );
});
