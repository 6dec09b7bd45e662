import assert from 'node:assert/strict';
import path from 'node:path';
import {describe, it} from 'node:test';
import {
  ANDROID_MANIFEST,
  ANDROID_RESOURCES,
  findCaptures,
  findElements,
  listPaths,
  readJson,
  readText,
  readXml,
} from './support/projectFiles.mjs';

const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/tilia/members';

const xmlPaths = listPaths('android/app/src', /\.xml$/);
const kotlinText = listPaths(KOTLIN_DIRECTORY, /\.kt$/).map(readText).join('');
const [application] = findElements(readXml(ANDROID_MANIFEST), 'application');

/** Lists the resources that `filePath` defines, as "type/name". */
const listDefinedResources = filePath => {
  const {dir, name} = path.parse(filePath);
  const [type] = path.basename(dir).split('-');
  return type === 'values'
    ? [...readXml(filePath).documentElement.children].map(
        element => `${element.tagName}/${element.getAttribute('name')}`,
      )
    : [`${type}/${name}`];
};

const findUndefinedResources = references => {
  const resources = listPaths(ANDROID_RESOURCES, /\.(png|xml)$/).flatMap(
    listDefinedResources,
  );
  return references.filter(reference => !resources.includes(reference));
};

describe('the Android project', () => {
  it('has well-formed XML files', () => {
    for (const filePath of xmlPaths) {
      assert.doesNotThrow(() => readXml(filePath), filePath);
    }
  });

  it('defines every resource that its XML files reference', () => {
    // AppCompat defines the resources named abc_*.
    const references = findCaptures(
      xmlPaths.map(readText).join(''),
      /@(\w+\/(?!abc_)\w+)/g,
    );

    assert.deepEqual(findUndefinedResources(references), []);
  });

  it('defines every resource that its Kotlin files reference', () => {
    const references = findCaptures(kotlinText, /\bR\.(\w+\.\w+)/g).map(
      reference => reference.replace('.', '/'),
    );

    assert.deepEqual(findUndefinedResources(references), []);
  });

  it('defines every class of its own that the manifest names', () => {
    for (const name of findCaptures(
      readText(ANDROID_MANIFEST),
      /android:name="\.(\w+)"/g,
    )) {
      assert.match(kotlinText, new RegExp(`^class ${name} `, 'm'));
    }
  });

  it('starts the component that index.js registers', () => {
    assert.deepEqual(
      findCaptures(kotlinText, /getMainComponentName.* = "(\w+)"/g),
      [readJson('app.json').name],
    );
  });

  it('leaves cleartext traffic to the debug-only placeholder of React Native', () => {
    assert.equal(
      application.getAttribute('android:usesCleartextTraffic'),
      '${usesCleartextTraffic}',
    );
    // A network security configuration would override the attribute above.
    assert.ok(!application.hasAttribute('android:networkSecurityConfig'));
  });

  it('themes the navigation bar again when the night mode changes', () => {
    assert.match(
      kotlinText,
      /fun onConfigurationChanged[^}]+isAppearanceLightNavigationBars/,
    );
  });

  it('disables backups', () => {
    assert.equal(application.getAttribute('android:allowBackup'), 'false');
  });

  it('excludes all app data from a transfer to another phone', () => {
    const rulesName = application
      .getAttribute('android:dataExtractionRules')
      .slice(1);
    const [transfer] = findElements(
      readXml(`${ANDROID_RESOURCES}/${rulesName}.xml`),
      'device-transfer',
    );

    assert.deepEqual(
      findElements(transfer, 'exclude').map(rule =>
        rule.getAttribute('domain'),
      ),
      ['root', 'file', 'database', 'sharedpref', 'external'],
    );
  });
});
