// A browser fetches a picture when it is shown, so those needed offline are held in memory.

const held = new Map();

export async function keepAtHand(pictures) {
  for (const picture of pictures.filter((wanted) => !held.has(wanted))) {
    const response = await fetch(picture.uri, { priority: 'low' });
    held.set(picture, { uri: URL.createObjectURL(await response.blob()) });
  }
}

export function atHand(picture) {
  return held.get(picture) ?? picture;
}
