import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { InlineError } from '../../../components/InlineError';
import { PillButton } from '../../../components/PillButton';
import { useServices } from '../../../hooks/useServices';
import { radius, spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';

interface ReferencePreviewProps {
  fileName: string;
  /** Lets the preview give up its height to the keyboard. */
  isCollapsible: boolean;
  onRetake: () => void;
}

export function ReferencePreview({
  fileName,
  isCollapsible,
  onRetake,
}: ReferencePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { photoFiles } = useServices();
  const [isUnreadable, setIsUnreadable] = useState(false);

  return (
    <View
      style={[
        styles.frame,
        !isCollapsible && styles.expandedFrame,
        { backgroundColor: colors.surface },
      ]}
    >
      {isUnreadable ? (
        <View style={styles.error}>
          <InlineError message={t('photo.setup.imageUnreadable')} />
        </View>
      ) : (
        <Image
          accessible
          role="img"
          aria-label={t('photo.setup.imageLabel')}
          source={{ uri: photoFiles.getDisplayUri(fileName) }}
          onError={() => setIsUnreadable(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <PillButton
        label={t('photo.setup.retake')}
        icon="camera-retake-outline"
        variant="tonal"
        size="small"
        onPress={onRetake}
        style={styles.retakeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, borderRadius: radius.card, overflow: 'hidden' },
  expandedFrame: { minHeight: 220 },
  error: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    marginBottom: spacing.xxxl,
  },
  retakeButton: { position: 'absolute', end: spacing.md, bottom: spacing.md },
});
