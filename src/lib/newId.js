import { customAlphabet } from "nanoid/non-secure";

// Lower case only: ids become file names, and some file systems ignore case.
export const newId = customAlphabet("0123456789abcdefghijklmnopqrstuvwxyz", 12);
