module.exports = function configureBabel(api) {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // drizzle-kit's migration bundle imports .sql files as strings.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
