const { expo: releaseConfig } = require('../app.json');

// Asset and plugin paths in app.json are relative to the parent directory.
const rebasePath = (_key, value) =>
  typeof value === 'string' && value.startsWith('./') ? `.${value}` : value;

const config = JSON.parse(JSON.stringify(releaseConfig), rebasePath);

module.exports = {
  ...config,
  platforms: [...config.platforms, 'web'],
  web: { favicon: '../assets/favicon.png' },
};
