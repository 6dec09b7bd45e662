import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {parse} from 'yaml';
import {
  ANDROID_RESOURCES,
  findCaptures,
  findElements,
  INFO_PLIST,
  readPlist,
  readText,
  readXml,
} from './support/projectFiles.mjs';
import {findObjects, listBuildPhasePaths} from './support/xcodeProject.mjs';

const {schemas} = parse(readText('server/openapi.yaml')).components;
const languageCodes = schemas.LanguageCode.enum.toSorted();
const info = readPlist(INFO_PLIST);
const englishPrompts = Object.fromEntries(
  Object.entries(info).filter(([key]) => key.endsWith('UsageDescription')),
);

const parseStringsLine = line => {
  const match = line.match(/^"(\w+)" = "([^"\\]+)";$/);
  assert.ok(match, `Expected "key" = "value"; but found: ${line}`);
  return match.slice(1);
};

const readPrompts = code => {
  const text = readText(`ios/Tilia/${code}.lproj/InfoPlist.strings`);
  return Object.fromEntries(text.trim().split('\n').map(parseStringsLine));
};

describe("the API's language list", () => {
  it('equals the locale configuration of Android', () => {
    const config = readXml(`${ANDROID_RESOURCES}/xml/locales_config.xml`);
    const codes = findElements(config, 'locale').map(locale =>
      locale.getAttribute('android:name'),
    );

    assert.deepEqual(codes.toSorted(), languageCodes);
  });

  it('equals CFBundleLocalizations', () => {
    assert.deepEqual(info.CFBundleLocalizations.toSorted(), languageCodes);
  });

  it('equals the known regions of the Xcode project', () => {
    const [{knownRegions}] = findObjects('PBXProject');

    assert.deepEqual(knownRegions.toSorted(), ['Base', ...languageCodes]);
  });

  it('equals the bundled localizations of InfoPlist.strings', () => {
    const codes = listBuildPhasePaths('PBXResourcesBuildPhase').flatMap(
      filePath => findCaptures(filePath, /(\w+)\.lproj\/InfoPlist\.strings$/g),
    );

    assert.deepEqual(codes, languageCodes);
  });
});

describe('the iOS permission prompts', () => {
  it('equal those of Info.plist in English', () => {
    assert.deepEqual(readPrompts('en'), englishPrompts);
  });

  it('exist in every language', () => {
    for (const code of languageCodes) {
      assert.deepEqual(
        Object.keys(readPrompts(code)),
        Object.keys(englishPrompts),
        `The keys of ${code}.lproj differ from Info.plist.`,
      );
    }
  });

  it('are not copied from another language', () => {
    const prompts = languageCodes.flatMap(code =>
      Object.values(readPrompts(code)),
    );

    assert.deepEqual(prompts, [...new Set(prompts)]);
  });
});
