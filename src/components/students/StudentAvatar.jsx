// A student's photo, or their cartoon when they have none or it has gone missing.
import { memo, useEffect, useState } from 'react';
import { locatePhoto } from '@/device/photos';
import { logAppError } from '@/state/errorLog.js';
import { Picture } from '@/ui/index.js';
import { CARTOONS } from './cartoons.js';

/** `picture` is one just taken and not yet kept. `size` is 'small', 'row' or 'large'. */
export const StudentAvatar = memo(function StudentAvatar({
  student: { photoUri, avatarIndex },
  picture,
  size = 'row',
}) {
  const [found, setFound] = useState({});
  useEffect(() => {
    if (photoUri) locatePhoto(photoUri).then((uri) => setFound({ photoUri, uri }), logAppError);
  }, [photoUri]);
  const uri = picture ?? (found.photoUri === photoUri && found.uri);
  return (
    <Picture
      source={uri ? { uri } : CARTOONS[avatarIndex]}
      onError={() => setFound({})}

      style={sizes[size]}
    />
  );
});

const sizes = {
  small: { width: 34, height: 34, borderRadius: 17 },
  row: { width: 42, height: 42, borderRadius: 21 },
  large: { width: 64, height: 64, borderRadius: 32 },
};
