/** An import would remove too many members. The message is written for editors. */
export class RemovalLimitError extends Error {}
