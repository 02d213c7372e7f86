/** Phones move between controls from a keyboard by themselves. */
export const arrowKeyProps: object = {};
