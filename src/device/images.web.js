// A browser fetches a picture when it is shown, so those needed offline are fetched ahead. It keeps
// each in memory for as long as an image holds it.

const held = new Map();

function hold(picture) {
  const image = Object.assign(document.createElement('img'), {
    fetchPriority: 'low',
    src: picture.uri,
  });
  held.set(picture, image);
}

/** One that fails here is fetched again when it is shown. */
export function preloadImages(pictures) {
  pictures.filter((picture) => !held.has(picture)).forEach(hold);
}
