/** A phone's screen reader and keyboard press every role by themselves. */
export const pressOnSpace = {};
