import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppIcon } from '../../../components/AppIcon';
import { BottomSheet } from '../../../components/BottomSheet';
import { InlineError } from '../../../components/InlineError';
import { ListRow } from '../../../components/ListRow';
import { PillButton } from '../../../components/PillButton';
import { type SoundId, SOUNDS } from '../../../models/Sound';
import { useAppTheme } from '../../../theme/useAppTheme';
import { useSoundPreview } from '../hooks/useSoundPreview';

interface SoundFieldProps {
  soundId: SoundId;
  onChange: (soundId: SoundId) => void;
}

export function SoundField({
  soundId,
  onChange,
}: SoundFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { hasFailed, playingSoundId, setPlayingSoundId } = useSoundPreview();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function closeSheet(): void {
    setPlayingSoundId(null);
    setIsSheetVisible(false);
  }

  function selectSound(selectedId: SoundId): void {
    // The rows stay pressable during the exit animation.
    if (isSheetVisible) {
      onChange(selectedId);
      setPlayingSoundId(selectedId === playingSoundId ? null : selectedId);
    }
  }

  return (
    <>
      <ListRow
        showChevron
        icon="music-note"
        title={t('editor.sound.title')}
        description={t(SOUNDS[soundId].name)}
        onPress={openSheet}
      />
      <BottomSheet
        visible={isSheetVisible}
        variant="rows"
        title={t('editor.sound.title')}
        closeLabel={t('common.close')}
        onClose={closeSheet}
        footer={
          <>
            {hasFailed && <InlineError message={t('editor.sound.failed')} />}
            <PillButton label={t('common.done')} onPress={closeSheet} />
          </>
        }
      >
        {Object.values(SOUNDS).map(({ id, kind, name }) => {
          const isPlaying = id === playingSoundId;
          return (
            <ListRow
              key={id}
              checked={id === soundId}
              title={t(name)}
              description={t(
                isPlaying
                  ? 'editor.sound.playing'
                  : `editor.sound.kinds.${kind}`,
              )}
              trailing={
                <AppIcon
                  name={isPlaying ? 'stop-circle' : 'play-circle-outline'}
                  color={isPlaying ? colors.primary : colors.onSurfaceVariant}
                />
              }
              onPress={() => selectSound(id)}
            />
          );
        })}
      </BottomSheet>
    </>
  );
}
