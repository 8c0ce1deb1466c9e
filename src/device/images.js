// On a phone the app's pictures are installed with it, so they are always at hand.

export function preloadImages() {}
