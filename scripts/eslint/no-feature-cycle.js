const fs = require('node:fs');
const path = require('node:path');

const FEATURES_DIRECTORY = path.join(__dirname, '../../src/features');
const SOURCE_FILE_PATTERN = /(?<!\.test)\.tsx?$/;
const IMPORT_PATTERN = /(?:from|import) '([^']+)'/g;

/** Returns the feature that holds `filePath`, or null when it is outside src/features. */
function getFeature(filePath) {
  const [feature] = path.relative(FEATURES_DIRECTORY, filePath).split(path.sep);
  return feature === '..' ? null : feature;
}

function getImportedFeature(filePath, specifier) {
  if (specifier.startsWith('@/features/')) return specifier.split('/')[2];
  if (specifier.startsWith('.')) return getFeature(path.join(path.dirname(filePath), specifier));
  return null;
}

/** Maps each feature to the features that it imports. */
function readFeatureGraph() {
  const graph = new Map();
  for (const relativePath of fs.readdirSync(FEATURES_DIRECTORY, { recursive: true })) {
    if (!SOURCE_FILE_PATTERN.test(relativePath)) continue;
    const filePath = path.join(FEATURES_DIRECTORY, relativePath);
    const feature = getFeature(filePath);
    const dependencies = graph.get(feature) ?? new Set();
    for (const [, specifier] of fs.readFileSync(filePath, 'utf8').matchAll(IMPORT_PATTERN)) {
      dependencies.add(getImportedFeature(filePath, specifier));
    }
    graph.set(feature, dependencies);
  }
  return graph;
}

/** Returns the features on an import path from `start` to `end`, or null when there is none. */
function findImportPath(graph, start, end, visited = new Set()) {
  if (start === end) return [end];
  if (visited.has(start)) return null;
  visited.add(start);
  for (const dependency of graph.get(start) ?? []) {
    const importPath = findImportPath(graph, dependency, end, visited);
    if (importPath) return [start, ...importPath];
  }
  return null;
}

/** Unlike import/no-cycle, which compares files, this rule compares whole feature directories. */
module.exports = {
  meta: { type: 'problem', schema: [] },
  create(context) {
    const feature = getFeature(context.filename);
    let graph;
    return {
      'ImportDeclaration, ExportNamedDeclaration[source], ExportAllDeclaration'(node) {
        const importedFeature = getImportedFeature(context.filename, node.source.value);
        if (importedFeature === null || importedFeature === feature) return;
        graph ??= readFeatureGraph();
        const importPath = findImportPath(graph, importedFeature, feature);
        if (importPath) {
          context.report({
            node,
            message: `Feature cycle: ${[feature, ...importPath].join(' → ')}`,
          });
        }
      },
    };
  },
};
