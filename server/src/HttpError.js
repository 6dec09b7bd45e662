/** An error that the API sends as application/problem+json. */
export class HttpError extends Error {
  /**
   * @param {number} status
   * @param {string} code One of the codes of the Problem schema in openapi.yaml.
   * @param {string} detail
   */
  constructor(status, code, detail) {
    super(detail);
    this.status = status;
    this.code = code;
  }
}
