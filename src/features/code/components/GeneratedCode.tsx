import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import QRCode from 'react-native-qrcode-svg';

import { PillButton } from '../../../components/PillButton';
import { radius, spacing } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';
import { useQrExport } from '../hooks/useQrExport';
import type { CodeSlot } from '../services/codeSets';

/** The width of a generated code, and the white margin that scanners need around it. */
const CODE_MODULE_COUNT = 29;
const QUIET_ZONE_MODULE_COUNT = 4;
const IMAGE_SIZE = 185;

interface GeneratedCodeProps {
  slot: CodeSlot;
  payload: string;
}

export function GeneratedCode({
  slot,
  payload,
}: GeneratedCodeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { imageRef, pendingTarget, exportCode } = useQrExport(slot, payload);

  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={t(`code.slots.${slot}.title`)}
        style={styles.imageFrame}
      >
        <View ref={imageRef} collapsable={false}>
          <QRCode
            value={payload}
            size={IMAGE_SIZE}
            quietZone={
              (IMAGE_SIZE * QUIET_ZONE_MODULE_COUNT) / CODE_MODULE_COUNT
            }
          />
        </View>
      </View>
      <Text
        variant="bodyMedium"
        style={[styles.caption, { color: colors.onSurfaceVariant }]}
      >
        {t('code.qr.caption')}
      </Text>
      <View style={styles.actions}>
        <PillButton
          label={t('common.save')}
          accessibilityLabel={t(`code.slots.${slot}.saveLabel`)}
          icon="tray-arrow-down"
          variant="tonal"
          size="small"
          loading={pendingTarget === 'file'}
          onPress={() => exportCode('file')}
        />
        <PillButton
          label={t('code.qr.print')}
          accessibilityLabel={t(`code.slots.${slot}.printLabel`)}
          icon="printer-outline"
          variant="tonal"
          size="small"
          loading={pendingTarget === 'printer'}
          onPress={() => exportCode('printer')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, paddingTop: spacing.xs },
  imageFrame: { borderRadius: radius.md, overflow: 'hidden' },
  caption: { textAlign: 'center' },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
