// Node runs the sources as written. Only the module syntax is converted, because the app's imports omit extensions.
module.exports = {babelrc: false, configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs']};
