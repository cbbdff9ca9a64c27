require('tsx/cjs');

const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const { handlePreviewRequest } = require('./server/preview-middleware.ts');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push('wasm');
config.resolver.sourceExts.push('sql');
config.server.enhanceMiddleware = (metroMiddleware) => (request, response, next) =>
  handlePreviewRequest(request, response, () => metroMiddleware(request, response, next));

module.exports = config;
