import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { AppIcon } from '../../components/AppIcon';
import { radius, spacing } from '../../theme/spacing';
import { useAppTheme } from '../../theme/useAppTheme';

const TABS = [
  { name: 'Alarms', labelKey: 'tabs.alarms', icon: 'alarm' },
  { name: 'Progress', labelKey: 'tabs.progress', icon: 'chart-box-outline' },
] as const;

const MAX_LABEL_FONT_SCALE = 1.3;

export function MainTabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, paddingBottom: insets.bottom },
      ]}
    >
      {TABS.map(({ name, labelKey, icon }) => {
        const isSelected = state.routes[state.index].name === name;
        const color = isSelected
          ? colors.onPrimaryContainer
          : colors.onSurfaceVariant;
        const backgroundColor = isSelected
          ? colors.primaryContainer
          : colors.surface;
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            <View style={[styles.indicator, { backgroundColor }]}>
              <AppIcon name={icon} color={color} />
            </View>
            <Text
              variant="labelMedium"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={{ color }}
            >
              {t(labelKey)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  pressed: { opacity: 0.6 },
  indicator: {
    width: 64,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
