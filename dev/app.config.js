const { expo } = require("../app.json");

/** The app's config for this directory, with the browser preview as a third platform. */
module.exports = {
  ...JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../')),
  platforms: [...expo.platforms, "web"],
};
