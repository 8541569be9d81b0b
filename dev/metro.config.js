const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../frontend/metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
config.resolver.resolveRequest = appConfig.resolver.resolveRequest;
// expo-sqlite runs on WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
