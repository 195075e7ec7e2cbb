import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from 'react-native-paper';

import { radius, spacing } from '../../../theme/spacing';
import {
  MAX_HEADING_FONT_SCALE,
  tabularDigits,
} from '../../../theme/typography';
import { useAppTheme } from '../../../theme/useAppTheme';
import { CODE_LENGTH } from '../services/signInInput';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** One invisible field over a cell for each digit, so that paste and autofill work. */
export function CodeInput({
  code,
  isInvalid,
  onChangeText,
}: CodeInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;

  return (
    <View>
      <View aria-hidden style={styles.cells}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              { backgroundColor: colors.surface, borderColor: colors.outline },
              index === activeIndex && [
                styles.activeCell,
                { borderColor: colors.primary },
              ],
              isInvalid && { borderColor: colors.error },
            ]}
          >
            <Text
              variant="headlineSmall"
              maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
              style={tabularDigits}
            >
              {code[index]}
            </Text>
          </View>
        ))}
      </View>
      {/* A maxLength would truncate a pasted code that contains spaces. */}
      <TextInput
        autoFocus
        aria-label={t('account.code.label')}
        value={code}
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={dark ? 'dark' : 'light'}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 1,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  activeCell: { padding: 0, borderWidth: 2 },
  // iOS delivers no touches below an opacity of 0.01. Tiny text keeps the caret at the end.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
    fontSize: 1,
  },
});
