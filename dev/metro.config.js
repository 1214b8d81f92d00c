const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = ['assets', 'node_modules', 'src'].map((directory) =>
  path.join(repositoryRoot, directory),
);

module.exports = config;
