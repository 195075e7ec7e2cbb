import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import type { ComponentAction } from '../../../components/ComponentAction';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { EmptyState } from '../../../components/EmptyState';
import { PillButton } from '../../../components/PillButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useIsShortWindow } from '../../../hooks/useIsShortWindow';
import { useReportError } from '../../../hooks/useReportError';
import { spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';
import { useDraftCodes } from '../hooks/useDraftCodes';
import { useExitConfirmation } from '../hooks/useExitConfirmation';
import { type CodeSlot, generateCode, getCode } from '../services/codeSets';
import { CodeCard } from './CodeCard';

interface CodeOverviewProps {
  backAction: Required<ComponentAction>;
  onScan: (slot: CodeSlot) => void;
}

export function CodeOverview({
  backAction,
  onScan,
}: CodeOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isShortWindow = useIsShortWindow();
  const { codeSet, hasUnexportedCode, storeCode, removeBackupCode } =
    useDraftCodes();
  const { dialogProps, requestConfirmation } = useConfirmation();
  const reportError = useReportError();
  useExitConfirmation(hasUnexportedCode, requestConfirmation);

  async function removeBackupIfConfirmed(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      ...t('code.removeDialog', { returnObjects: true }),
      destructive: true,
    });
    if (isConfirmed) {
      removeBackupCode();
    }
  }

  function storeGeneratedCode(slot: CodeSlot): void {
    storeCode(slot, generateCode());
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('code.setup.title')}
          leadingAction={backAction}
        />
      }
      footer={
        codeSet && (
          <PillButton label={t('common.done')} onPress={backAction.onPress} />
        )
      }
      contentStyle={styles.content}
    >
      {codeSet || isShortWindow ? (
        <Text
          variant="bodyLarge"
          style={[styles.subtitle, { color: colors.onSurfaceVariant }]}
        >
          {t('code.setup.subtitle')}
        </Text>
      ) : (
        <EmptyState
          title={t('code.setup.emptyTitle')}
          body={t('code.setup.subtitle')}
        />
      )}
      <CodeCard
        slot="primary"
        code={getCode(codeSet, 'primary')}
        onScan={onScan}
        onGenerate={storeGeneratedCode}
      />
      {codeSet && (
        <CodeCard
          slot="backup"
          code={getCode(codeSet, 'backup')}
          onScan={onScan}
          onGenerate={storeGeneratedCode}
          onRemove={() => {
            removeBackupIfConfirmed().catch(reportError);
          }}
        />
      )}
      {dialogProps && <ConfirmDialog {...dialogProps} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  subtitle: { paddingHorizontal: spacing.sm },
});
