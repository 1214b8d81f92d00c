const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('./app.config');

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = ['assets', 'node_modules', 'src'].map((directory) =>
  path.join(repositoryRoot, directory),
);

// The browser build inlines the app config, with the API's port, so a cached file must not outlive it.
config.cacheVersion = JSON.stringify([appConfig, process.env.EXPO_PUBLIC_DEV_API_URL]);

module.exports = config;
