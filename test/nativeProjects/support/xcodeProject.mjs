import xcode from 'xcode';
import {resolvePath} from './projectFiles.mjs';

export const XCODE_PROJECT = 'ios/Tilia.xcodeproj/project.pbxproj';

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
