import { readFileSync, statSync } from "node:fs";
import { checkFileSize, decodeFile, readBaplie } from "@/src/baplie/readBaplie";
import { describeFile } from "./describeFile";
import { runCommand } from "./runCommand";

runCommand("baplie", (path) => {
  checkFileSize(statSync(path).size);
  return describeFile(readBaplie(decodeFile(readFileSync(path))));
});
