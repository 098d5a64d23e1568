/**
 * Hermes refuses to compile `import.meta`. pdfkit mentions it, but reads it only for PDF/A color
 * profiles, which the report does not use.
 */
const emptyImportMeta = ({ types }) => ({
  visitor: {
    MetaProperty(path) {
      if (path.node.meta.name === 'import') path.replaceWith(types.objectExpression([]));
    },
  },
});

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [emptyImportMeta],
  // Metro handles `import()` itself. Jest needs it turned into `require`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
