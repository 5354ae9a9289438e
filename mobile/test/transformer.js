// babel-jest, except that a library's cache entry holds no absolute path, so every checkout shares it.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { relative } = require('node:path');
const babelJest = require('babel-jest');

const TOOLCHAIN = [
  './transformer.js',
  '../babel.config.js',
  '@babel/core/package.json',
  'babel-jest/package.json',
  'babel-preset-expo/package.json',
  'react-native-worklets/package.json',
].map((file) => readFileSync(require.resolve(file), 'utf8'));

const hashOf = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');

exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer(options);
  const settings = hashOf(...TOOLCHAIN, JSON.stringify(options), process.env.NODE_ENV);
  return {
    ...babel,
    getCacheKey(source, path, context) {
      const name = relative(context.config.rootDir, path);
      return name.includes('node_modules')
        ? hashOf(settings, name, source)
        : babel.getCacheKey(source, path, context);
    },
  };
};
