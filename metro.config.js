const {getDefaultConfig} = require('expo/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

// In a browser a module then runs on first use, so Home waits only for its own.
const {getTransformOptions} = config.transformer;
config.transformer.getTransformOptions = async (...args) => {
  const options = await getTransformOptions(...args);
  const inlineRequires = args[1].platform === 'web';
  return {...options, transform: {...options.transform, inlineRequires}};
};

// NativeWind's rem is 14 on phones and 16 in browsers unless it is told.
module.exports = withNativeWind(config, {input: './global.css', inlineRem: 16});
