const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'firebase/',
  '@firebase',
  'p-timeout',
];

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.(m?js|ts)$': [
      'babel-jest',
      {
        presets: [['@babel/preset-typescript', { allowDeclareFields: true }]],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
        configFile: false,
      },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!(jose|oauth2-mock-server|is-plain-obj)/)'],
  modulePathIgnorePatterns: ['/dist/package.json', '/\\.runtime/'],
};

function createAppProject(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true };
  return {
    preset: `jest-expo/${platform}`,
    transform: {
      '\\.(m?js|[jt]sx?)$': ['babel-jest', { presets: ['babel-preset-expo'], caller }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    modulePathIgnorePatterns: nodeProject.modulePathIgnorePatterns,
    setupFiles: ['<rootDir>/dev/tests/support/nativeModuleMocks.ts'],
  };
}

function createFlowProject(platform, extensions) {
  return {
    ...createAppProject(platform),
    displayName: `flows-${platform}`,
    testMatch: [`<rootDir>/dev/tests/flows/**/*.test.${extensions}`],
    setupFilesAfterEnv: ['<rootDir>/dev/tests/support/flowSetup.ts'],
  };
}

export default {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{domain,backend,dev/tests/unit}/**/*.test.ts'],
    },
    {
      ...createAppProject('ios'),
      displayName: 'frontend',
      testMatch: ['<rootDir>/frontend/**/*.test.{ts,tsx}'],
    },
    {
      ...nodeProject,
      displayName: 'rules',
      testMatch: ['<rootDir>/dev/tests/rules/**/*.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'functions',
      testMatch: ['<rootDir>/dev/tests/functions/**/*.test.ts'],
    },
    { ...nodeProject, displayName: 'build', testMatch: ['<rootDir>/dev/tests/build/**/*.test.ts'] },
    createFlowProject('ios', '{ts,tsx}'),
    // A .ts flow renders no screen, and the services that it calls are the same on both platforms.
    createFlowProject('android', 'tsx'),
  ],
};
