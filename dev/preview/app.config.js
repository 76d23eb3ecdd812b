module.exports = {
  name: 'Pixmill preview',
  slug: 'pixmill-preview',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { bundler: 'metro', output: 'single' },
};
