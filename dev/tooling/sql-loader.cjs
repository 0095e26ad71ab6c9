// Lets Node import the phone's SQL migrations as text, as Babel does for the app.
const { readFileSync } = require('node:fs');

require.extensions['.sql'] = (module, fileName) => {
  module.exports = readFileSync(fileName, 'utf8');
};
