// Expo transpiles only the config file itself, not the TypeScript that it imports.
require('tsx/cjs');
const createConfig = require('../app.config.ts').default;

// Icons, permissions and plugins are in the development build, which is made from the repository root.
module.exports = (context) => {
  const { name, slug, scheme, version } = createConfig(context);
  return { name, slug, scheme, version };
};
