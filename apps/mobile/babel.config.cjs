module.exports = {
  presets: ['babel-preset-expo'],
  // Jest cannot run import(), by which the screens load.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
}
