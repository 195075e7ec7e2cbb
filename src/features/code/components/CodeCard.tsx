import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '../../../components/PillButton';
import { SectionCard } from '../../../components/SectionCard';
import { spacing } from '../../../theme/spacing';
import type { CodeSlot, StoredCode } from '../services/codeSets';
import { CodeSourceOptions } from './CodeSourceOptions';
import { GeneratedCode } from './GeneratedCode';
import { ScannedCodeSummary } from './ScannedCodeSummary';

interface CodeCardProps {
  slot: CodeSlot;
  code: StoredCode | null;
  onScan: (slot: CodeSlot) => void;
  onGenerate: (slot: CodeSlot) => void;
  onRemove?: () => void;
}

export function CodeCard({
  slot,
  code,
  onScan,
  onGenerate,
  onRemove,
}: CodeCardProps): ReactElement {
  const { t } = useTranslation();
  const [isReplacing, setIsReplacing] = useState(false);
  const title = t(`code.slots.${slot}.title`);

  if (code === null || isReplacing) {
    return (
      <SectionCard title={title} variant="rows">
        <CodeSourceOptions
          description={
            isReplacing
              ? t('code.setup.replaceWarning')
              : t(`code.slots.${slot}.description`)
          }
          onScan={() => onScan(slot)}
          onGenerate={() => {
            setIsReplacing(false);
            onGenerate(slot);
          }}
        />
        {isReplacing && (
          <PillButton
            label={t('code.setup.keep')}
            variant="text"
            size="small"
            onPress={() => setIsReplacing(false)}
            style={styles.keepButton}
          />
        )}
      </SectionCard>
    );
  }
  return (
    <SectionCard title={title} contentStyle={styles.card}>
      {code.isGenerated ? (
        <GeneratedCode slot={slot} payload={code.payload} />
      ) : (
        <ScannedCodeSummary code={code} />
      )}
      <View style={styles.actions}>
        <PillButton
          label={t('code.setup.replace')}
          accessibilityLabel={t(`code.slots.${slot}.replaceLabel`)}
          variant="text"
          size="small"
          onPress={() => setIsReplacing(true)}
        />
        {onRemove && (
          <PillButton
            label={t('code.setup.remove')}
            accessibilityLabel={t('code.setup.removeLabel')}
            variant="text"
            size="small"
            onPress={onRemove}
          />
        )}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  keepButton: { margin: spacing.xs },
});
