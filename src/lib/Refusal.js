/** Bad input or a failed step that the officer is told about. `code` names the text, `values` fill it. */
export class Refusal extends Error {
  constructor(code, values = {}) {
    super(code);
    this.name = "Refusal";
    this.code = code;
    this.values = values;
  }
}
