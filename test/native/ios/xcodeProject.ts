import path from 'node:path';

import {
  type PBXBuildFile,
  PBXFileReference,
  XcodeProject,
} from '@bacons/xcode';
import { parse, type PlistObject } from 'plist';

import { readText, REPOSITORY_ROOT, resolvePath } from '../repository';

export function readPlist(fileName: string) {
  return parse(readText(`ios/JumpWake/${fileName}`)) as PlistObject;
}

export const project = XcodeProject.open(
  resolvePath('ios/JumpWake.xcodeproj/project.pbxproj'),
).rootObject;

export const appTarget = project.getMainAppTarget()!;

/** Returns paths relative to the repository root. */
export function getFilePaths(buildFiles: PBXBuildFile[]) {
  return buildFiles
    .map(buildFile => buildFile.props.fileRef)
    .filter(reference => PBXFileReference.is(reference))
    .map(reference => path.relative(REPOSITORY_ROOT, reference.getRealPath()));
}
