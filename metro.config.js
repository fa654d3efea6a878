const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// All checkouts share Metro's cache, and a DOM component's entry holds its absolute path.
config.cacheVersion = __dirname;

// expo-sqlite's browser build is WebAssembly.
config.resolver.assetExts.push('wasm');

// Metro would take use-gesture half as CommonJS and half as modules, each with a registry of its own.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(
    name.startsWith('@use-gesture/')
      ? { ...context, unstable_enablePackageExports: false }
      : context,
    name,
    platform
  );

module.exports = config;
