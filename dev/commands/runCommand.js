import { resolve } from "node:path";
import { createI18n } from "@/src/i18n/createI18n";
import { wordError } from "@/src/i18n/wordError";

/** Prints what `produce(path)` returns as JSON, or exits 1 with the message that the app would show. */
export function runCommand(name, produce) {
  try {
    if (!process.argv[2]) throw new Error(`Usage: npm run -s ${name} -- FILE`);
    console.log(JSON.stringify(produce(resolve(process.env.INIT_CWD ?? ".", process.argv[2])), null, 1));
  } catch (error) {
    console.error(error.name === "Refusal" ? wordError(createI18n().t, error) : error.message);
    process.exitCode = 1;
  }
}
