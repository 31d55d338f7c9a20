const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

function restrictWorkspaces(...workspaceNames) {
  const names = workspaceNames.join('|');
  return {
    regex: `^(@sopan/(${names})(/|$)|(\\.\\./)+(app/src|functions/src|dev|tests)/)`,
    message: 'Imports run one way: dev and tests → app, functions → domain.',
  };
}

const FIREBASE_IMPORTS = {
  regex: '^@?firebase',
  message: 'Only services, functions and dev tooling use Firebase.',
};
const PLATFORM_IMPORTS = {
  regex: '^(node:|@?react|@?expo)',
  message: 'The domain runs on both the phone and the server, so it uses no platform API.',
};
const SERVER_IMPORTS = {
  regex: '^(node:|firebase-admin|firebase-functions)',
  message: 'The app runs on a phone.',
};
const BARREL_IMPORTS = {
  regex: '^(date-fns|@expo/vector-icons)$',
  message: 'Import by subpath, or the whole package enters the bundle.',
};
const APP_IMPORTS = [restrictWorkspaces('functions', 'dev'), SERVER_IMPORTS, BARREL_IMPORTS];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.cache/', '**/.expo/', 'screenshots/']),
  expoConfig,
  {
    // TypeScript checks these, and they parse every imported package.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    // These run in Node, where Expo's inlining of variables does not apply.
    files: ['functions/**', 'dev/functions/**', 'dev/bench/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    files: ['{app,domain,functions}/**'],
    rules: { 'no-restricted-globals': ['error', '__DEV__'] },
  },
  {
    files: ['app/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXElement[openingElement.name.name=/^(View|Stack|Row|Card|HeroCard|Touchable|Screen)$/] > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])',
          message: 'React Native renders a string only inside <Text>; a browser hides the error.',
        },
      ],
    },
  },
  restrictImports(
    ['domain/**'],
    [
      restrictWorkspaces('app', 'functions', 'dev'),
      FIREBASE_IMPORTS,
      PLATFORM_IMPORTS,
      BARREL_IMPORTS,
    ],
  ),
  restrictImports(['functions/**'], [restrictWorkspaces('app', 'dev')]),
  restrictImports(['app/**'], APP_IMPORTS),
  restrictImports(
    ['app/src/{screens,components,navigation}/**'],
    [...APP_IMPORTS, FIREBASE_IMPORTS],
  ),
]);
