// A picture that only decorates, cropped to fill the size in its `style`.
import { Image } from 'react-native';

export function Picture(image) {
  return <Image aria-hidden fadeDuration={0} {...image} />;
}
