require('tsx/cjs');
const { getDefaultConfig } = require('expo/metro-config');

const { parseApiUrl } = require('./lib/api/parseApiUrl.ts');

// Fails a build that would stop at launch. The development project in dev/ has its own config.
parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

module.exports = getDefaultConfig(__dirname);
