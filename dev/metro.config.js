const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withUniwindConfig } = require('uniwind/metro');

const repositoryRoot = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

config.watchFolders = ['src', 'assets', 'node_modules'].map((directory) => path.join(repositoryRoot, directory));

// Uniwind resolves cssEntryFile against the working directory, which is the repository root.
module.exports = withUniwindConfig(config, { cssEntryFile: './src/global.css' });
