// On a phone the app's pictures are installed with it, so they are always at hand.

export async function preloadImages() {}

export function cachedImage(picture) {
  return picture;
}
