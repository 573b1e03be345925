/** Phones apply the user's text size themselves. */
export const extraTextScale = 1;
