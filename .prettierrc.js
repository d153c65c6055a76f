module.exports = {
  arrowParens: 'avoid',
  singleQuote: true,
  printWidth: 100,
};
