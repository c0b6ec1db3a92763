const { expo } = require("../mobile/app.json");

// Paths in the app's config are relative to mobile/.
module.exports = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../mobile/'));
