import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { sampleBoxes } from "./sampleFeeder";
import { writeBaplie } from "./writeBaplie";

for (const [extension, lineEnd] of Object.entries({ edi: "\n", asc: "\r\n" })) {
  const text = writeBaplie({ vessel: "BALTIC TERN", boxes: sampleBoxes(), lineEnd });
  writeFileSync(join(__dirname, `../samples/baltic-tern.${extension}`), text);
}
