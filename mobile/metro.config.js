const { getDefaultConfig } = require('expo/metro-config');

const address = process.env.EXPO_PUBLIC_API_URL ?? '';

// Xcode and Gradle bundle the app through `expo export:embed`.
const isPhoneRelease = process.argv.includes('export:embed') && process.env.NODE_ENV === 'production';
if (isPhoneRelease && !/^https:\/\/[^/\s]+\/?$/.test(address)) {
  throw new Error("EXPO_PUBLIC_API_URL must be the shop's https address, with no path, in a release build.");
}

const config = getDefaultConfig(__dirname);
// The address is written into the code, so what was cached for another address must not be reused.
config.cacheVersion += address;

module.exports = config;
