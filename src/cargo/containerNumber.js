const ISO_6346 = /^[A-Z]{3}[UJZ]\d{7}$/;

export const tidyNumber = (text) => (ISO_6346.test(text) ? text : text.toUpperCase().replace(/[\s./-]/g, ""));

/** False for blanks and placeholders (TBA, XXXU0000000), which identify nothing. Shippers' own boxes may lack the U. */
export const isRealNumber = (number) => /^(?!([A-Z])\1\1)[A-Z]{4}(?!0{7}|9{7})\d{7}$/.test(number);

/** The check digit that the number should end in, or null if it does or is no real number. */
export function rightCheckDigit(number) {
  if (!isRealNumber(number)) return null;
  // Letters count from A = 10 and skip the multiples of 11.
  const value = (character) => "0123456789A_BCDEFGHIJK_LMNOPQRSTU_VWXYZ".indexOf(character);
  const sum = [...number.slice(0, 10)].reduce((total, character, at) => total + value(character) * 2 ** at, 0);
  const digit = (sum % 11) % 10;
  return digit === Number(number[10]) ? null : digit;
}
