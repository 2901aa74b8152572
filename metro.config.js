const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

// NativeWind's rem is 14 on phones and 16 in browsers unless it is told.
module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
