// As with the inline requires of metro.config.cjs, a module is evaluated at its first use.
const createPresets = (lazyImports) => [['expo/internal/babel-preset', { lazyImports }]];

module.exports = {
  // Metro does not defer a default import, which is how tables and many libraries are imported.
  presets: createPresets((specifier) => /^\..*\.js$/.test(specifier)),
  overrides: [
    { test: /node_modules/, presets: createPresets(() => true) },
    // A helper in test/ must register its hooks before the first test.
    { test: '..', presets: createPresets(false) },
  ],
};
