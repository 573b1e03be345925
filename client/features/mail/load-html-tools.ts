/** The HTML parser and its companions are large, so they are left out of start-up. */
export function loadHtmlTools() {
  // On phones, Expo loads this global at its first use, from a package that the sanitiser also imports.
  // That package reads the global as it loads, so the other order is a cycle, and throws.
  void globalThis.structuredClone;
  return import('./html/tools');
}
