// Babel, for Metro and for Jest.
module.exports = { presets: ['babel-preset-expo'] };
