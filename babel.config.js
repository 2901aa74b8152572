module.exports = api => ({
  presets: [
    ['babel-preset-expo', {jsxImportSource: 'nativewind'}],
    'nativewind/babel',
  ],
  plugins: [['./plugins/babelDynamicImports', {test: api.env('test')}]],
});
