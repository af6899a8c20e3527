const { name, version, orientation, userInterfaceStyle } = require("../app.json").expo;

module.exports = {
  name,
  slug: "stowlight-dev",
  version,
  orientation,
  userInterfaceStyle,
  web: { favicon: "../assets/icon.png" },
};
