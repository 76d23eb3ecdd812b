import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const MOBILE_SOURCE = 'apps/mobile/src';

const DEV_AND_TEST = {
  regex: '^(\\.\\./)+(dev|test|bench)/|^@pixmill/dev-',
  message: 'apps and packages must not import dev/, test/ or bench/.',
};
const MOBILE_APP = {
  regex: '^@pixmill/mobile|^@/|/mobile/',
  message: 'Only dev/, test/ and bench/ may import the app.',
};
const SERVER = {
  regex: '^@pixmill/server|/server/src/',
  message: 'Only dev/, test/ and bench/ may import the server.',
};
const NATIVE = { regex: '^(@|\\.{1,2}(/\\.\\.)*)/native/', message: 'Only an entry point may import src/native.' };
const FEATURES = {
  regex: '^@/(features|navigation)/|^(\\.\\./)+features/',
  message: 'Shared layers must not import a feature.',
};
const API_CLIENT = {
  regex: '^axios|/api-(client|context)|/quota/|job-runner|use-submit-job',
  message: 'The editor must not import the API client.',
};
const HTTP_AND_DATABASE = {
  regex: '^(fastify|@fastify|drizzle-orm|pg$|graphile-worker)|\\./(http|database|tasks|quota)/',
  message: 'imaging must not know HTTP or the database.',
};
const ICON_BARREL = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel adds 2 MB.',
};
const MOBILE_PATTERNS = [DEV_AND_TEST, SERVER, ICON_BARREL];

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/']),
  expoConfig,
  {
    rules: {
      // TypeScript resolves every import; these rules would parse all of node_modules again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-duplicates': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(json|png)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    // These rules concern the variables that Metro inlines, not a Node process.
    ignores: ['apps/mobile/**', 'dev/{phone,preview}/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: [`${MOBILE_SOURCE}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'The entry point hands in what differs.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(margin|padding|border(Top|Bottom)?)(Left|Right)/]',
          message: 'Use Start and End, which follow the layout direction.',
        },
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'The entry point hands in what differs.',
        },
      ],
    },
  },
  restrictImports(['packages/**/*.ts'], [DEV_AND_TEST, MOBILE_APP, SERVER]),
  restrictImports(['apps/server/**/*.ts'], [DEV_AND_TEST, MOBILE_APP]),
  restrictImports(['apps/server/src/imaging/**/*.ts'], [DEV_AND_TEST, MOBILE_APP, HTTP_AND_DATABASE]),
  restrictImports(['apps/mobile/index.ts', `${MOBILE_SOURCE}/native/**/*.{ts,tsx}`], MOBILE_PATTERNS),
  restrictImports([`${MOBILE_SOURCE}/{app.tsx,{features,navigation}/**/*.{ts,tsx}}`], [...MOBILE_PATTERNS, NATIVE]),
  restrictImports(
    [`${MOBILE_SOURCE}/{components,services,theme,i18n}/**/*.{ts,tsx}`],
    [...MOBILE_PATTERNS, NATIVE, FEATURES],
  ),
  restrictImports([`${MOBILE_SOURCE}/features/editor/**/*.{ts,tsx}`], [...MOBILE_PATTERNS, NATIVE, API_CLIENT]),
);
