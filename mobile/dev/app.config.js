// A second Expo project, so that the production entry never references a file in dev/.
const { expo } = require('../app.json');

const rebasedConfig = JSON.parse(JSON.stringify(expo).replaceAll('./assets/', '../assets/'));

module.exports = {
  ...rebasedConfig,
  name: 'Reinette Dev',
  platforms: [...expo.platforms, 'web'],
  web: { name: 'Reinette', favicon: '../assets/splash-icon.png' },
};
