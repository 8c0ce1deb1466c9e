// The student form's picture: a photo from the camera or the gallery, or a cartoon.
import { useWatch } from 'react-hook-form';
import { useAttempt } from '@/components/common/actions.js';
import { takePictureFor } from '@/state/studentPhotos.js';
import { useWords } from '@/state/useLocale.js';
import { Across, Down, Glyph, Ink, SheetFrame, Touch, lowerSheet, raiseSheet } from '@/ui/index.js';
import { Portrait } from './StudentAvatar.jsx';
import { CARTOONS } from './cartoons.js';

export function PictureField({ form, studentId }) {
  const { t } = useWords();
  const [picture, photoUri, avatarIndex] = useWatch({
    control: form.control,
    name: ['picture', 'photoUri', 'avatarIndex'],
  });
  const change = (values) =>
    Object.entries(values).forEach(([name, value]) =>
      form.setValue(name, value, { shouldDirty: true }),
    );

  const [take] = useAttempt(async (source) => {
    const taken = await takePictureFor({ studentId, values: form.getValues() }, source);
    if (taken) change({ picture: taken });
  });
  const onChoose = (index) => change({ avatarIndex: index, picture: null, photoUri: null });

  const sources = [
    ['camera', 'camera-outline', () => take('camera')],
    ['gallery', 'image-outline', () => take('gallery')],
    ['cartoon', 'happy-outline', () => raiseSheet(CartoonSheet, { onChoose })],
  ];
  return (
    <Across gap="md">
      <Portrait student={{ photoUri, avatarIndex }} picture={picture} size="large" />
      <Across even grow>
        {sources.map(([source, icon, onPress]) => (
          <Touch key={source} onPress={onPress}>
            <Down align="centre">
              <Glyph name={icon} tone="brand" size={24} />
              <Ink kind="label" tone="brand">
                {t(`student.${source}`)}
              </Ink>
            </Down>
          </Touch>
        ))}
      </Across>
    </Across>
  );
}

function CartoonSheet({ onChoose }) {
  const { t } = useWords();
  function chooseCartoon(index) {
    onChoose(index);
    lowerSheet();
  }
  return (
    <SheetFrame title={t('student.chooseCartoon')}>
      <Across wrap spread gap="md">
        {CARTOONS.map((cartoon, avatarIndex) => (
          <Touch
            key={avatarIndex}
            label={`${t('student.cartoon')} ${avatarIndex + 1}`}
            onPress={() => chooseCartoon(avatarIndex)}
          >
            <Portrait student={{ avatarIndex }} size="large" />
          </Touch>
        ))}
      </Across>
    </SheetFrame>
  );
}
