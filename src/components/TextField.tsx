import { type ComponentRef, type ReactElement, useRef, useState } from 'react';
import {
  Pressable,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
} from 'react-native';
import { Text } from 'react-native-paper';

import { radius, spacing } from '../theme/spacing';
import { fontFamilies, tabularDigits } from '../theme/typography';
import { useAppTheme } from '../theme/useAppTheme';
import { InlineError } from './InlineError';

interface TextFieldProps extends TextInputProps {
  label: string;
  errorMessage?: string | null;
  /** Shown under the trailing edge, such as "4/40". */
  counterText?: string;
}

export function TextField({
  label,
  errorMessage,
  counterText,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, dark } = useAppTheme();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [isFocused, setIsFocused] = useState(false);
  const outlineColor = isFocused ? colors.primary : colors.outline;
  const labelColor = isFocused ? colors.primary : colors.onSurfaceVariant;

  return (
    <View style={styles.field}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.container}
      >
        <View
          style={[
            styles.outline,
            isFocused && styles.focusedOutline,
            { borderColor: errorMessage ? colors.error : outlineColor },
          ]}
        />
        <Text
          aria-hidden
          variant="bodySmall"
          style={{ color: errorMessage ? colors.error : labelColor }}
        >
          {label}
        </Text>
        <TextInput
          ref={inputRef}
          aria-label={label}
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.onSurface }, style]}
          {...inputProps}
        />
      </Pressable>
      {errorMessage || counterText ? (
        <View style={styles.supportingRow}>
          <View style={styles.error}>
            {errorMessage ? <InlineError message={errorMessage} /> : null}
          </View>
          {counterText ? (
            <Text
              variant="bodyMedium"
              style={[tabularDigits, { color: colors.onSurfaceVariant }]}
            >
              {counterText}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  container: {
    minHeight: 56,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  // The outline is a separate layer, so that its width changes without moving the text.
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: radius.md,
    pointerEvents: 'none',
  },
  focusedOutline: { borderWidth: 2 },
  input: {
    minHeight: 24,
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  supportingRow: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  error: { flex: 1 },
});
