import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import type { ComponentAction } from '../../../components/ComponentAction';
import { ListRow } from '../../../components/ListRow';
import { PillButton } from '../../../components/PillButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionCard } from '../../../components/SectionCard';
import { TextField } from '../../../components/TextField';
import { countCharacters, truncateText } from '../../../core/text/characters';
import { MAX_HINT_LENGTH, type PhotoRef } from '../../../models/PhotoRef';
import { spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';
import { ReferencePreview } from './ReferencePreview';

interface PhotoReviewProps {
  photo: PhotoRef;
  backAction: Required<ComponentAction>;
  onHintChange: (text: string) => void;
  onRetake: () => void;
  onCheck: () => void;
}

export function PhotoReview({
  photo,
  backAction,
  onHintChange,
  onRetake,
  onCheck,
}: PhotoReviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  // The stored hint is trimmed, so binding the field to it would swallow typed spaces.
  const [hintText, setHintText] = useState(photo.hint ?? '');
  const [isTyping, setIsTyping] = useState(false);

  function changeHint(text: string): void {
    const truncatedText = truncateText(text, MAX_HINT_LENGTH);
    setHintText(truncatedText);
    onHintChange(truncatedText);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('photo.setup.title')}
          leadingAction={backAction}
        />
      }
      footer={
        <PillButton label={t('common.done')} onPress={backAction.onPress} />
      }
    >
      <ReferencePreview
        key={photo.id}
        fileName={photo.fileUri}
        isCollapsible={isTyping}
        onRetake={onRetake}
      />
      <TextField
        label={t('photo.setup.hintLabel')}
        placeholder={t('photo.setup.hintPlaceholder')}
        value={hintText}
        counterText={`${countCharacters(hintText)}/${MAX_HINT_LENGTH}`}
        autoCapitalize="none"
        returnKeyType="done"
        onChangeText={changeHint}
        onFocus={() => setIsTyping(true)}
        onBlur={() => setIsTyping(false)}
      />
      <SectionCard variant="rows">
        <ListRow
          icon="image-check-outline"
          title={t('photo.setup.check')}
          description={t('photo.setup.checkDescription')}
          showChevron
          onPress={onCheck}
        />
      </SectionCard>
      <Text
        variant="bodyMedium"
        style={[styles.privacy, { color: colors.onSurfaceVariant }]}
      >
        {t('photo.setup.privacy')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  privacy: { paddingHorizontal: spacing.sm },
});
