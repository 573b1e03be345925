/** react-native-web sets sizes in pixels, which would ignore the browser's text size. */
export const extraTextScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
