// The logo and the students' photos, as documents carry them inside.
import { base64At } from './pdf';
import { locatePhoto } from './photos';

/** A `data:` address for each of these names. A blank name or a missing file gets none. */
export async function loadPdfPhotos(names) {
  const photos = {};
  for (const name of names.filter(Boolean)) {
    const uri = await locatePhoto(name);
    const type = name.endsWith('.png') ? 'png' : 'jpeg';
    if (uri) photos[name] = `data:image/${type};base64,${await base64At(uri)}`;
  }
  return photos;
}
