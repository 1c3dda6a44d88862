// Expo transpiles only the config file itself, not the TypeScript that it imports.
require('tsx/cjs');

module.exports = require('../app.config.ts').default;
