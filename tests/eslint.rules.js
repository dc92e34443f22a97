module.exports = {
  files: ['tests/**/*.{ts,tsx}', 'bench/**/*.ts'],
  rules: {
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'CallExpression[callee.name="expect"] > :matches(ArrayExpression, ObjectExpression)',
        message: 'Give each value its own expect, or split a test that holds two ideas.',
      },
    ],
  },
};
