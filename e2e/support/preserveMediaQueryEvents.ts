/**
 * Runs in the page. Chromium drops the change event of a media query whose `matches` is read before
 * the next frame, and react-native-web's `useColorScheme` reads it on every render, so the app could
 * miss a change of theme. Reading a new list leaves the event of the observed one pending.
 */
export function preserveMediaQueryEvents(): void {
  const getMatches = Object.getOwnPropertyDescriptor(MediaQueryList.prototype, 'matches')?.get;
  Object.defineProperty(MediaQueryList.prototype, 'matches', {
    get(this: MediaQueryList): unknown {
      return getMatches?.call(window.matchMedia(this.media));
    },
  });
}
