/** Something is missing on this computer. The message says what to do, so it carries no trace. */
export class SetupError extends Error {
  override stack = this.message;
}
