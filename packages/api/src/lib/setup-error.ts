/** A mistake that the operator can mend. The command prints its message, without a stack. */
export class SetupError extends Error {}
