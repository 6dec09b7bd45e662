import {spawnSync} from 'node:child_process';
import xcode from 'xcode';
import {resolvePath} from './projectFiles.mjs';

export const XCODE_PROJECT = 'ios/Tilia.xcodeproj/project.pbxproj';
export const SCHEME =
  'ios/Tilia.xcodeproj/xcshareddata/xcschemes/Tilia.xcscheme';

const {objects: sections} = xcode
  .project(resolvePath(XCODE_PROJECT))
  .parseSync().hash.project;

export const objectsById = Object.assign({}, ...Object.values(sections));

export const findObjects = isa =>
  Object.values(objectsById).filter(object => object.isa === isa);

/** The parser keeps the quotation marks of string values. */
export const removeQuotes = value => value.replace(/^"|"$/g, '');

const listReferencePaths = id => {
  const {children, path} = objectsById[id];
  return children
    ? children.flatMap(child => listReferencePaths(child.value))
    : [`ios/${removeQuotes(path)}`];
};

/** Lists the files of the build phase of type `isa`, with each localization of a file. */
export const listBuildPhasePaths = isa =>
  findObjects(isa)[0]
    .files.flatMap(({value}) => listReferencePaths(objectsById[value].fileRef))
    .toSorted();

/** Runs `scriptName` with the variables that Xcode sets for a project in `directory`. */
export const runBuildPhase = (scriptName, directory, variables) =>
  spawnSync(resolvePath('ios/scripts', scriptName), {
    encoding: 'utf8',
    env: {
      CONFIGURATION: 'Release',
      INFOPLIST_PATH: 'Tilia.app/Info.plist',
      PATH: `${directory}/bin:${process.env.PATH}`,
      PODFILE_DIR: `${directory}/ios`,
      REACT_NATIVE_PATH: resolvePath('node_modules/react-native'),
      SRCROOT: `${directory}/ios`,
      TARGET_BUILD_DIR: `${directory}/build products`,
      UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Tilia.app',
      ...variables,
    },
  });
