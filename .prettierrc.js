module.exports = {
  arrowParens: 'avoid',
  proseWrap: 'never',
  singleQuote: true,
  trailingComma: 'all',
};
