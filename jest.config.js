const android = require('jest-expo/android/jest-preset');
const ios = require('jest-expo/ios/jest-preset');

const OUTSIDE = ['<rootDir>/dist/', '<rootDir>/.cache/'];

/** Packages that ship only source or ES modules, and so go through Babel. */
const UNCOMPILED = [
  '(@?react-native|@?expo|@shopify|lucide|standard-navigation)[^/]*',
  'pretty-bytes|rettime|until-async|@open-draft|@mswjs',
].join('|');

function project(displayName, caller, { watchPlugins: _, ...extra }) {
  const babel = ['babel-jest', { presets: ['expo/internal/babel-preset'], caller }];
  return {
    ...extra,
    displayName,
    modulePathIgnorePatterns: OUTSIDE,
    transform: { ...extra.transform, '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED})/)`, '/generated/'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      '^msw/node$': '<rootDir>/node_modules/msw/lib/node/index.js',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

/** Screens run under both phone presets; everything else runs once, under Node. */
function phone(platform, preset) {
  return project(
    platform,
    { name: 'metro', bundler: 'jest', platform },
    {
      ...preset,
      testMatch: ['**/*.test.tsx'],
      setupFilesAfterEnv: [
        '<rootDir>/tests/config/phoneEdges.ts',
        '<rootDir>/tests/config/importEdges.ts',
      ],
    }
  );
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    project(
      'node',
      { name: 'metro', bundler: 'jest', platform: 'web', isServer: true },
      { testEnvironment: 'node', testMatch: ['**/*.test.ts'] }
    ),
    phone('ios', ios),
    phone('android', android),
  ],
};
