// Unistyles reads `screen.orientation` as it loads, and some builds of WebKit do not have it.
if (!screen.orientation) {
  const get = () => ({ type: innerHeight >= innerWidth ? 'portrait-primary' : 'landscape-primary' });
  Object.defineProperty(screen, 'orientation', { get });
}

export {};
