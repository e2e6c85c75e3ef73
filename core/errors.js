/** A refusal that a user can act on. Over HTTP it is `{ code, message }` with `status`. */
export class VaultError extends Error {
  /**
   * @param {number} status the HTTP status, or 0 when no server answered
   * @param {string} code a stable snake_case name for programs
   * @param {string} message a sentence that names the cause
   * @param {object} [details] further fields of the answer
   */
  constructor(status, code, message, details) {
    super(message);
    this.name = 'VaultError';
    this.status = status;
    this.code = code;
    this.details = details;
  }
}
