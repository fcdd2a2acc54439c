module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { cwd: __dirname, alias: { '^@/(.+)': './src/\\1' } }],
    // Embeds pdf.js and its page as strings for the PDF viewer's WebView.
    ['inline-import', { extensions: ['.min.mjs', '.html'] }],
    // Tests set API_URL at run time.
    ...(api.env('test') ? [] : [['transform-inline-environment-variables', { include: ['API_URL'] }]]),
  ],
});
