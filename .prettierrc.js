module.exports = {
  bracketSameLine: true,
  bracketSpacing: false,
  endOfLine: 'auto',
  printWidth: 120,
  singleQuote: true,
  trailingComma: 'all',
};
