const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const PHONE_ENTRY_FILE = path.join(__dirname, 'index.js');

const catalogueUrl = process.env.EXPO_PUBLIC_CATALOGUE_URL ?? '';

/** The app appends paths to the URL, so it may have no query or fragment. */
function validateReleaseCatalogueUrl() {
  if (URL.canParse(catalogueUrl) && /^https:\/\/[^\s?#]+$/i.test(catalogueUrl)) return;
  throw new Error(
    'A release bundle requires an HTTPS base URL in EXPO_PUBLIC_CATALOGUE_URL, ' +
      `such as https://catalogue.example.com; got "${catalogueUrl}"`,
  );
}

const config = getDefaultConfig(__dirname);

// Metro calls this before it builds any bundle, whichever command started it.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entryFiles, options, getDependencies) => {
  if (!options.dev && entryFiles.includes(PHONE_ENTRY_FILE)) validateReleaseCatalogueUrl();
  return getTransformOptions(entryFiles, options, getDependencies);
};

// Babel inlines the URL, and Metro's cache key does not cover environment variables.
config.cacheVersion = `${config.cacheVersion}:${catalogueUrl}`;

module.exports = config;
