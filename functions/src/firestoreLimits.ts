/** The most values that an `in` or `array-contains-any` filter accepts. */
export const MAX_IN_FILTER_SIZE = 30;
