const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { z } = require('zod');

const config = getSentryExpoConfig(__dirname, {
  includeWebFeedback: false,
  includeWebReplay: false,
});

// Metro writes these settings into the code but leaves them out of its cache key.
const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
config.cacheVersion = JSON.stringify([config.cacheVersion, settings.sort()]);

const httpsUrl = z.url({ protocol: /^https$/ });
const { getTransformOptions } = config.transformer;

config.transformer.getTransformOptions = (entryFiles, options, getDependencies) => {
  if (!options.dev && !httpsUrl.safeParse(process.env.EXPO_PUBLIC_API_URL).success) {
    throw new Error("A release needs EXPO_PUBLIC_API_URL set to the server's https address.");
  }

  return getTransformOptions(entryFiles, options, getDependencies);
};

module.exports = config;
