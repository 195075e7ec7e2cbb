import { type ComponentRef, type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AppIcon } from '../../../components/AppIcon';
import { countCharacters, truncateText } from '../../../core/text/characters';
import { MAX_LABEL_LENGTH } from '../../../models/Alarm';
import { spacing } from '../../../theme/spacing';
import { fontFamilies, tabularDigits } from '../../../theme/typography';
import { useAppTheme } from '../../../theme/useAppTheme';

interface LabelFieldProps {
  label: string;
  onChange: (label: string) => void;
}

/** A list row whose second line is the text input. */
export function LabelField({ label, onChange }: LabelFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const accentColor = isFocused ? colors.primary : colors.onSurfaceVariant;
  const titleColor = isFocused ? colors.primary : colors.onSurface;
  const inputColor = isFocused ? colors.onSurface : colors.onSurfaceVariant;

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={styles.row}
    >
      <AppIcon name="label-outline" color={accentColor} />
      <View style={styles.field}>
        <View style={styles.titleRow}>
          <Text aria-hidden variant="bodyLarge" style={{ color: titleColor }}>
            {t('editor.label.title')}
          </Text>
          <Text
            variant="bodySmall"
            style={[tabularDigits, { color: accentColor }]}
          >
            {`${countCharacters(label)}/${MAX_LABEL_LENGTH}`}
          </Text>
        </View>
        <TextInput
          ref={inputRef}
          aria-label={t('editor.label.title')}
          value={label}
          placeholder={t('editor.label.placeholder')}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          returnKeyType="done"
          onChangeText={text =>
            onChange(truncateText(text.trimStart(), MAX_LABEL_LENGTH))
          }
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: inputColor }]}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg + spacing.xs,
  },
  field: { flex: 1, paddingVertical: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  input: {
    minHeight: 20,
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 14,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
