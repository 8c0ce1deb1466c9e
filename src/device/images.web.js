// A browser fetches a picture when it is shown, so those needed offline are held in memory.

const held = new Map();

async function hold(picture) {
  const response = await fetch(picture.uri, { priority: 'low' });
  held.set(picture, { uri: URL.createObjectURL(await response.blob()) });
}

export function preloadImages(pictures) {
  return Promise.all(pictures.filter((picture) => !held.has(picture)).map(hold));
}

export function cachedImage(picture) {
  return held.get(picture) ?? picture;
}
