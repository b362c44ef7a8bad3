const transformedPackages = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'nativewind',
  'sonner-native',
  'marked',
  'github-slugger',
  '@jsamr',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!(${transformedPackages.join('|')}))`],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/emptyModule.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      // The native presets have no network, so requests use the Node builds.
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
      '^ws$': '<rootDir>/node_modules/ws/index.js',
    },
  };
}

module.exports = {
  testTimeout: 90_000,
  // The default leaves a core idle, and these tests also wait for the server.
  maxWorkers: '100%',
  // A worker with a larger heap can take longer to exit than the 500 ms that Jest allows.
  workerIdleMemoryLimit: '500MB',
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    createProject('android', ['<rootDir>/test/acceptance/*.test.{ts,tsx}']),
  ],
};
