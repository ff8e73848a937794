/** A problem with the developer's machine or settings. Its message is one sentence and is printed without a stack. */
export class SetupError extends Error {}
