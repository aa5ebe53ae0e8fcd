// Bad input, with a `code` and `details` from which the app words the cause.
export class Refusal extends Error {
  constructor(code, details = {}) {
    super(`${code} ${JSON.stringify(details)}`);
    this.code = code;
    this.details = details;
  }
}
