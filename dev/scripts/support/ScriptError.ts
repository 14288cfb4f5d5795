/** A failure whose message tells the developer what to do, so it is printed without a stack. */
export class ScriptError extends Error {}
