const { expo } = require('@duovink/mobile/app.json');

// The app's own config, with its paths seen from here, under a name that installs beside the real one.
module.exports = {
  ...JSON.parse(
    JSON.stringify(expo)
      .replaceAll('"./', '"../mobile/')
      // The notification plugin takes no icon from outside its project.
      .replace('../mobile/assets/notification.png', './notification.png')
      .replaceAll('nl.duovink.app', 'nl.duovink.dev')
  ),
  name: 'Duovink dev',
};
