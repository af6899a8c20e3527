const { name, version, orientation, userInterfaceStyle } = require("../app.config");

module.exports = {
  name,
  slug: "stowlight-dev",
  version,
  orientation,
  userInterfaceStyle,
  web: { favicon: require.resolve("../assets/icon.png") },
};
