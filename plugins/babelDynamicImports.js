// Jest cannot run import(), so under test it becomes a require. zip.js imports
// computed addresses that Hermes cannot compile, on paths that the app never takes.
module.exports = ({template}) => ({
  visitor: {
    CallExpression(path, {filename, opts}) {
      if (path.node.callee.type !== 'Import') return;
      const [source] = path.node.arguments;
      if (filename.includes('@zip.js')) {
        path.replaceWith(
          template.expression.ast`Promise.reject(new Error('Not bundled'))`,
        );
      } else if (opts.test) {
        path.replaceWith(
          template.expression
            .ast`Promise.resolve().then(() => require(${source}))
            .then(loaded => loaded.__esModule ? loaded : {...loaded, default: loaded})`,
        );
      }
    },
  },
});
