// For scripts under tsx: imports a .sql file as its text, as babel-plugin-inline-import does.
const { readFileSync } = require('node:fs');

require.extensions['.sql'] = (module, path) => {
  module.exports = readFileSync(path, 'utf8');
};
