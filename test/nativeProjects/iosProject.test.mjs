import assert from 'node:assert/strict';
import {accessSync, constants, existsSync} from 'node:fs';
import path from 'node:path';
import {describe, it} from 'node:test';
import {
  findCaptures,
  INFO_PLIST,
  listPaths,
  readJson,
  readPlist,
  readText,
  readXml,
  resolvePath,
} from './support/projectFiles.mjs';
import {
  findObjects,
  listBuildPhasePaths,
  objectsById,
  removeQuotes,
  SCHEME,
  XCODE_PROJECT,
} from './support/xcodeProject.mjs';

const info = readPlist(INFO_PLIST);
const swiftPaths = listPaths('ios/Tilia', /\.swift$/);
const swiftText = swiftPaths.map(readText).join('');

const findMissingPaths = paths =>
  paths.filter(filePath => !existsSync(resolvePath(filePath)));

describe('the Xcode project', () => {
  it('defines every object that it and its scheme reference', () => {
    const ids = findCaptures(
      readText(XCODE_PROJECT) + readText(SCHEME),
      /\b([0-9A-F]{24})\b/g,
    );

    assert.deepEqual(
      ids.filter(id => !objectsById[id]),
      [],
    );
  });

  it('references only files that exist', () => {
    const paths = findObjects('PBXFileReference')
      .filter(reference => removeQuotes(reference.sourceTree) === '<group>')
      .map(reference => `ios/${removeQuotes(reference.path)}`)
      // `pod install` creates these.
      .filter(filePath => !filePath.includes('Target Support Files/'));

    assert.deepEqual(findMissingPaths(paths), []);
  });

  it('compiles every Swift file', () => {
    assert.deepEqual(
      listBuildPhasePaths('PBXSourcesBuildPhase'),
      swiftPaths.toSorted(),
    );
  });

  it('bundles every resource', () => {
    assert.deepEqual(
      listBuildPhasePaths('PBXResourcesBuildPhase'),
      [
        'ios/../assets/bundled/fonts',
        ...listPaths('ios/Tilia', /\.(storyboard|strings|xcassets|xcprivacy)$/),
      ].toSorted(),
    );
  });

  it('can execute the scripts of its build phases', () => {
    for (const script of findCaptures(
      readText(XCODE_PROJECT),
      /\$SRCROOT\/(\S+\.sh)/g,
    )) {
      assert.doesNotThrow(() =>
        accessSync(resolvePath('ios', script), constants.X_OK),
      );
    }
  });
});

describe('the iOS app', () => {
  it('has well-formed property lists, storyboard and scheme', () => {
    for (const filePath of [
      SCHEME,
      ...listPaths('ios/Tilia', /\.(plist|storyboard|xcprivacy)$/),
    ]) {
      assert.doesNotThrow(() => readXml(filePath), filePath);
    }
  });

  it('has every image that its asset catalogs list', () => {
    const paths = listPaths('ios/Tilia', /Contents\.json$/).flatMap(filePath =>
      (readJson(filePath).images ?? []).map(image =>
        path.join(path.dirname(filePath), image.filename),
      ),
    );

    assert.deepEqual(findMissingPaths(paths), []);
  });

  it('has every asset that its launch screen and Swift files name', () => {
    const storyboard = readText(
      `ios/Tilia/${info.UILaunchStoryboardName}.storyboard`,
    );
    const references = [
      ...findCaptures(storyboard, /<(?:image|namedColor) name="(.+?)"/g),
      ...findCaptures(swiftText, /\(named: "(.+?)"/g),
    ];
    const assetNames = listPaths('ios/Tilia', /\.(color|image)set$/).map(
      assetPath => path.parse(assetPath).name,
    );

    assert.deepEqual(
      references.filter(name => !assetNames.includes(name)),
      [],
    );
  });

  it('defines the scene delegate that Info.plist names', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const className = scene.UISceneDelegateClassName.replace(
      '$(PRODUCT_MODULE_NAME).',
      '',
    );

    assert.match(
      swiftText,
      new RegExp(`class ${className}: .*UIWindowSceneDelegate`),
    );
  });

  it('starts the component that index.js registers', () => {
    assert.deepEqual(findCaptures(swiftText, /withModuleName: "(\w+)"/g), [
      readJson('app.json').name,
    ]);
  });

  it('registers the icon font and the card fonts', () => {
    const iconFontPaths = listPaths(
      'node_modules/@react-native-vector-icons/material-design-icons/fonts',
      /\.ttf$/,
    );

    assert.deepEqual(info.UIAppFonts, [
      ...iconFontPaths.map(fontPath => path.basename(fontPath)),
      ...listPaths('assets/bundled', /\.ttf$/).map(fontPath =>
        path.relative('assets/bundled', fontPath),
      ),
    ]);
  });

  it('has no exception to App Transport Security', () => {
    assert.equal(info.NSAppTransportSecurity, undefined);
  });
});
