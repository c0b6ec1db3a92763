const { expo } = require("../mobile/app.json");

// Asset paths in the app's config are relative to mobile/.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./src/', '"../mobile/src/'));
