const path = require('node:path');

const root = path.resolve(__dirname, '../..');

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: root,
  roots: [__dirname],
  setupFilesAfterEnv: [`${__dirname}/native-modules.cjs`],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: `${root}/mobile/babel.config.cjs`,
        caller: { name: 'metro', bundler: 'metro', platform },
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@gorhom|@iconify-icons|nativewind|standard-navigation|i18n-js|make-plural|p-limit|yocto-queue))',
    '/plugin/',
    '/babel-preset/',
  ],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
