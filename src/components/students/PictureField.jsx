// The student form's picture: a photo from the camera or the gallery, or a cartoon.
import { useWatch } from 'react-hook-form';
import { useAction } from '@/components/common/actions.js';
import { readDefaultCartoon } from '@/data/students/cartoons.js';
import { useLocale } from '@/i18n/useLocale.js';
import { CARTOON_CHOICES, DEFAULT_CARTOONS } from '@/rules/cartoons.js';
import { takePictureFor } from '@/state/studentPhotos.js';
import { useRead } from '@/state/useRead.js';
import {
  AppIcon,
  AppText,
  HStack,
  SheetFrame,
  Touchable,
  VStack,
  closeSheet,
  openSheet,
} from '@/ui/index.js';
import { StudentAvatar } from './StudentAvatar.jsx';

export function PictureField({ form, studentId }) {
  const { t } = useLocale();
  const [picture, photoUri, chosen, classIds] = useWatch({
    control: form.control,
    name: ['picture', 'photoUri', 'avatarIndex', 'classIds'],
  });
  const { data: unchosen = DEFAULT_CARTOONS[0] } = useRead(readDefaultCartoon, classIds);
  const avatarIndex = chosen ?? unchosen;
  const change = (values) =>
    Object.entries(values).forEach(([name, value]) =>
      form.setValue(name, value, { shouldDirty: true }),
    );

  const [take] = useAction(async (source) => {
    const taken = await takePictureFor({ studentId, values: form.getValues() }, source);
    if (taken) change({ picture: taken });
  });
  const onChoose = (index) => change({ avatarIndex: index, picture: null, photoUri: null });

  const sources = [
    ['camera', 'camera-outline', () => take('camera')],
    ['gallery', 'image-outline', () => take('gallery')],
    ['cartoon', 'happy-outline', () => openSheet(CartoonSheet, { onChoose })],
  ];
  return (
    <HStack gap="md">
      <StudentAvatar student={{ photoUri, avatarIndex }} picture={picture} size="large" />
      <HStack even grow>
        {sources.map(([source, icon, onPress]) => (
          <Touchable key={source} onPress={onPress}>
            <VStack align="center">
              <AppIcon name={icon} tone="brand" size={24} />
              <AppText kind="label" tone="brand">
                {t(`student.${source}`)}
              </AppText>
            </VStack>
          </Touchable>
        ))}
      </HStack>
    </HStack>
  );
}

function CartoonSheet({ onChoose }) {
  const { t } = useLocale();
  function chooseCartoon(index) {
    onChoose(index);
    closeSheet();
  }
  return (
    <SheetFrame title={t('student.chooseCartoon')}>
      <HStack wrap spread gap="md">
        {CARTOON_CHOICES.map((avatarIndex, place) => (
          <Touchable
            key={avatarIndex}
            label={`${t('student.cartoon')} ${place + 1}`}
            onPress={() => chooseCartoon(avatarIndex)}
          >
            <StudentAvatar student={{ avatarIndex }} size="large" />
          </Touchable>
        ))}
      </HStack>
    </SheetFrame>
  );
}
