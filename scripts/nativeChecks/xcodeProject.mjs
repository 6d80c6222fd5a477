import { existsSync } from 'node:fs';
import path from 'node:path';
import xcode from 'xcode';

import { listFiles, readText, resolvePath } from '../project.mjs';

const PROJECT_PATH = 'ios/Nameplate.xcodeproj/project.pbxproj';
const INFO_PLIST_PATH = 'ios/Nameplate/Info.plist';
/** Its pod copies this font into the app, but only UIAppFonts registers it. */
const ICON_FONT_NAME = 'Ionicons.ttf';

/** Returns an [id, path from the repository root] entry for each file under the node `id`. */
function listFileEntries(objects, id, parentDirectory) {
  const group = objects.PBXGroup[id];
  const node = group ?? objects.PBXFileReference[id];
  const nodePath = path.join(parentDirectory, node.path?.replaceAll('"', '') ?? '');
  return group
    ? group.children.flatMap(child => listFileEntries(objects, child.value, nodePath))
    : [[id, nodePath]];
}

function readBuildPhases() {
  const project = xcode.project(resolvePath(PROJECT_PATH)).parseSync();
  const { objects } = project.hash.project;
  const { mainGroup } = project.getFirstProject().firstProject;
  const filePathsById = new Map(listFileEntries(objects, mainGroup, 'ios'));
  const listPhaseFiles = phase =>
    phase.files.map(file => filePathsById.get(objects.PBXBuildFile[file.value].fileRef));

  const targetId = project.getFirstTarget().uuid;
  return {
    sourcePaths: listPhaseFiles(project.pbxSourcesBuildPhaseObj(targetId)),
    resourcePaths: listPhaseFiles(project.pbxResourcesBuildPhaseObj(targetId)),
  };
}

function checkBuildPhase(phaseName, actualPaths, expectedPaths) {
  return [
    ...expectedPaths
      .filter(filePath => !actualPaths.includes(filePath))
      .map(filePath => `The ${phaseName} build phase lacks ${filePath}.`),
    ...actualPaths
      .filter(filePath => !existsSync(resolvePath(filePath)))
      .map(filePath => `The ${phaseName} build phase lists ${filePath}, which does not exist.`),
  ];
}

/** The project parses, builds each source file, and bundles and registers each font. */
export function checkXcodeProject() {
  const { sourcePaths, resourcePaths } = readBuildPhases();
  const fontPaths = listFiles('assets/fonts', ['.ttf']);
  const infoPlist = readText(INFO_PLIST_PATH);

  return [
    ...checkBuildPhase('Sources', sourcePaths, listFiles('ios/Nameplate', ['.swift', '.m', '.mm'])),
    ...checkBuildPhase('Resources', resourcePaths, [
      ...fontPaths,
      ...listFiles('ios/Nameplate', ['.xcassets', '.xcprivacy']),
    ]),
    ...[...fontPaths.map(fontPath => path.basename(fontPath)), ICON_FONT_NAME]
      .filter(fontName => !infoPlist.includes(`<string>${fontName}</string>`))
      .map(fontName => `UIAppFonts in ${INFO_PLIST_PATH} lacks ${fontName}.`),
  ];
}
