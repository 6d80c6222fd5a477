import Parser from 'tree-sitter';
import Swift from 'tree-sitter-swift';

import { listFiles, readText, runCommand } from '../project.mjs';

/** Requires ktlint on PATH. It also enforces the style in android/.editorconfig. */
export function checkKotlinSyntax() {
  runCommand('ktlint', listFiles('android/app/src', ['.kt']));
  return [];
}

function findFirstErrorNode(node) {
  const childWithError = node.children.find(child => child.hasError);
  return childWithError ? findFirstErrorNode(childWithError) : node;
}

/** The grammar rejects `await` in an `if`, `guard` or `switch` condition: assign it first. */
export function checkSwiftSyntax() {
  const parser = new Parser();
  parser.setLanguage(Swift);

  return listFiles('ios/Nameplate', ['.swift']).flatMap(filePath => {
    const { rootNode } = parser.parse(readText(filePath));
    if (!rootNode.hasError) {
      return [];
    }
    return [`${filePath}:${findFirstErrorNode(rootNode).startPosition.row + 1}: syntax error.`];
  });
}
