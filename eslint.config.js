import antfu from '@antfu/eslint-config'
import checkFile from 'eslint-plugin-check-file'
import reactHooks from 'eslint-plugin-react-hooks'

// The shared config calls Object.groupBy, which Node 20 lacks.
import 'core-js/actual/object/group-by.js'

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts']

const NOT_ON_HERMES = [
  ...['toSorted', 'toReversed', 'toSpliced', 'union', 'intersection', 'symmetricDifference', 'isSubsetOf']
    .map(property => ({ property })),
  ...['Segmenter', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'DurationFormat', 'Locale']
    .map(property => ({ object: 'Intl', property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
]
const BROWSER_GLOBALS = ['document', 'location', 'navigator', 'localStorage', 'crypto', 'getComputedStyle', 'Iterator']

export default antfu(
  {
    typescript: true,
    react: { files: ['apps/mobile/**/*.{ts,tsx}'] },
    isInEditor: false,
    markdown: false,
    stylistic: { indent: 2, semi: false, quotes: 'single' },
    ignores: ['**/*.md', '**/migrations/meta/**', '**/fixtures/**/*.json'],
  },
  {
    files: ['**/*.{js,cjs,mjs,ts,tsx}'],
    plugins: { 'check-file': checkFile },
    rules: {
      'check-file/filename-naming-convention': ['error', { '**/*': 'KEBAB_CASE' }, { ignoreMiddleExtensions: true }],
      'complexity': ['error', 10],
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      'max-lines-per-function': ['error', { max: 80, skipBlankLines: true, skipComments: true }],
      'max-params': ['error', 4],
      'node/prefer-global/process': 'off',
      'antfu/no-top-level-await': 'off',
      'perfectionist/sort-imports': ['error', {
        type: 'natural',
        groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index'], 'side-effect', 'type'],
        internalPattern: ['^@/'],
        newlinesBetween: 1,
      }],
      'style/max-len': ['error', { code: 120, ignoreUrls: true, ignorePattern: '^import ' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { 'ts/no-explicit-any': 'error' },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', 'scripts/**/*.ts'],
    ignores: [...TESTS, '**/testing/**'],
    rules: { 'ts/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    // Reports what the React Compiler cannot optimise.
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/testing/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/immutability': 'error',
      'react-hooks/purity': 'error',
      'react-hooks/refs': 'error',
      'react-refresh/only-export-components': 'off',
    },
  },
  {
    // Conditional JSX counts towards complexity.
    files: ['apps/mobile/src/{screens,components}/**/*.tsx'],
    rules: { complexity: ['error', 15] },
  },
  {
    files: ['packages/core/src/**/*.ts'],
    ignores: [...TESTS, '**/testing/**'],
    rules: {
      'no-restricted-syntax': ['error', {
        selector: [
          'MemberExpression[property.name="now"][object.name=/Date|performance/]',
          'NewExpression[callee.name="Date"][arguments.length=0]',
        ].join(),
        message: 'Core has no clock: take the time as a parameter.',
      }],
    },
  },
  {
    // The types describe a browser, and Jest runs on Node, so nothing else would notice.
    files: ['apps/mobile/src/**/*.{ts,tsx}', 'packages/core/src/**/*.ts'],
    ignores: [...TESTS, '**/testing/**', '**/*.web.*'],
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS.map(name => ({ name, message: 'A phone lacks it.' }))],
      'no-restricted-properties': ['error', ...NOT_ON_HERMES.map(use => ({ ...use, message: 'Hermes may lack it.' }))],
    },
  },
  {
    files: ['scripts/**', 'bench/**', '**/cli/**'],
    rules: { 'no-console': 'off' },
  },
  {
    files: TESTS,
    rules: { 'max-lines-per-function': 'off' },
  },
)
