// Which of the app's own texts (provision.* in the locales) words each column 10B code.
const byCode = (texts) =>
  Object.fromEntries(Object.entries(texts).flatMap(([text, codes]) => codes.split(" ").map((code) => [code, text])));

export const NOTES = byCode({
  temperature: "2 6 108",
  noCombustibles: "4",
  passenger: "8 79 93 96 99",
  heat: "11 25",
  cool: "12",
  dry: "13",
  allowance: "14 15 118 146 149 154",
  aloneInHold: "16",
  packing: "80 110 112 113 121",
  ventilated: "84",
  mechanical: "85 144",
  dryWeather: "103",
  approval: "105",
  quantity: "115",
  emergencyAccess: "116 117",
  airflow: "119 120 142 21E",
  international: "128",
  documents: "131 132",
  handling: "155",
  steel: "14E",
  leakproof: "15E",
  deckAdvised: "17E",
  lining: "26E 27E",
});

export const CONDITIONS = byCode({
  glass: "9 10",
  plastic: "94",
  flashPoint: "22 23 109",
  noWarningAgent: "81",
  concentration: "82 111 114",
  explosiveLabel: "127",
  uranium: "129 130 131 150",
  arsenic: "137",
  batteries: "156",
  waste: "157",
});

export const CONCENTRATIONS = { 82: 36, 111: 50, 114: 80 };

export const ORDINARY_CARGO = byCode({
  powders: "5 92",
  oils: "30 54",
  combustibles: "31 59",
  copper: "32",
  fluorides: "33",
  foodstuffs: "34 95",
  odour: "35 102",
  organic: "43",
  sodium: "47",
  halides: "67",
  nitrogen: "72",
  ironOxide: "101",
  chlorateExplosives: "19E",
  ammoniumExplosives: "22E",
});
