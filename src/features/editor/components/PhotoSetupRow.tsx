import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { useServices } from '../../../hooks/useServices';
import type { PhotoRef } from '../../../models/PhotoRef';
import { radius, spacing } from '../../../theme/spacing';
import { SetupRow } from './SetupRow';

interface PhotoSetupRowProps {
  photo: PhotoRef | null;
  onPress: () => void;
}

export function PhotoSetupRow({
  photo,
  onPress,
}: PhotoSetupRowProps): ReactElement {
  const { t } = useTranslation();
  const { photoFiles } = useServices();
  const hintText = photo?.hint
    ? t('editor.photo.hint', { hint: photo.hint })
    : t('editor.photo.noHint');

  return (
    <SetupRow
      title={t('editor.photo.title')}
      description={photo ? hintText : t('editor.photo.missing')}
      trailing={
        photo && (
          <Image
            accessibilityIgnoresInvertColors
            source={{ uri: photoFiles.getDisplayUri(photo.fileUri) }}
            style={styles.thumbnail}
          />
        )
      }
      showChevron={photo === null}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 40,
    height: 40,
    marginHorizontal: -spacing.sm,
    borderRadius: radius.sm,
  },
});
