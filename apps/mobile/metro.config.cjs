const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// expo-sqlite's browser build loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm')

config.transformer.getTransformOptions = async (_entryPoints, { dev, platform }) => {
  // The address is compiled in, and Android refuses plain HTTP in a release build.
  if (!dev && ['android', 'ios'].includes(platform) && !process.env.EXPO_PUBLIC_API_URL?.startsWith('https://'))
    throw new Error('A release build for a phone needs EXPO_PUBLIC_API_URL, such as https://plans.example.com')
  // A module then runs at its first use, not at launch.
  return { transform: { experimentalImportSupport: true, inlineRequires: true } }
}

module.exports = config
