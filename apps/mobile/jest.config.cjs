function project(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/device-stand-ins.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transformIgnorePatterns: ['/node_modules/(?!.*(react-native|react-navigation|expo|@shopify|@gorhom))'],
  }
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000 }
