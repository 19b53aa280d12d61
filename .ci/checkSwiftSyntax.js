const { readFileSync } = require('node:fs');
const Parser = require('tree-sitter');
const swiftGrammar = require('tree-sitter-swift');

function findInnermostError(node) {
  const child = node.children.find(candidate => candidate.hasError);
  return child ? findInnermostError(child) : node;
}

const parser = new Parser();
parser.setLanguage(swiftGrammar);
const paths = process.argv.slice(2);

for (const path of paths) {
  const { rootNode } = parser.parse(readFileSync(path, 'utf8'));
  if (rootNode.hasError) {
    const { row, column } = findInnermostError(rootNode).startPosition;
    console.error(`${path}:${row + 1}:${column + 1}: syntax error`);
    process.exitCode = 1;
  }
}
console.log(`Parsed ${paths.length} Swift files`);
