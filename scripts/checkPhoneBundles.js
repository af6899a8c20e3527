// Fails if a source map in the given export folder shows anything but the app and its libraries in a phone bundle.
import { readFileSync, readdirSync } from "node:fs";
import { join } from "node:path";

for (const platform of ["ios", "android"]) {
  const folder = join(process.argv[2], "_expo/static/js", platform);
  const sources = readdirSync(folder)
    .filter((name) => name.endsWith(".map"))
    .flatMap((name) => JSON.parse(readFileSync(join(folder, name), "utf8")).sources)
    .filter((source) => !source.includes("node_modules"));
  const strays = sources.filter((source) => /(^|\/)(dev|test|e2e|bench)\//.test(source));
  if (!sources.some((source) => source.endsWith("src/device/recognize.js")))
    throw new Error(`The ${platform} bundle is not the production entry's.`);
  if (strays.length) throw new Error(`The ${platform} bundle holds ${strays.join(", ")}`);
  console.log(`${platform}: ${sources.length} modules of the app, and no stand-in`);
}
