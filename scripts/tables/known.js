/** A token that the build does not know could be a rule that the app would miss, so it stops the build. */
export function known(token, allowed, where) {
  if (!allowed.includes(token)) throw new Error(`Unknown token "${token}" in ${where}`);
  return token;
}
