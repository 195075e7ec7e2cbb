import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';

import { MIN_TOUCH_TARGET, radius, spacing } from '../theme/spacing';
import { useAppTheme } from '../theme/useAppTheme';
import { AppIcon, type IconName } from './AppIcon';
import type { ComponentAction } from './ComponentAction';

interface NoticeBannerProps {
  icon: IconName;
  title: string;
  body?: string;
  tone?: 'warning' | 'error';
  action?: Omit<ComponentAction, 'icon'>;
  secondaryAction?: Omit<ComponentAction, 'icon'>;
}

export function NoticeBanner({
  icon,
  title,
  body,
  tone = 'warning',
  action,
  secondaryAction,
}: NoticeBannerProps): ReactElement {
  const { colors } = useAppTheme();
  const isError = tone === 'error';
  const backgroundColor = isError
    ? colors.errorContainer
    : colors.tertiaryContainer;
  const color = isError ? colors.onErrorContainer : colors.onTertiaryContainer;
  const actions = [secondaryAction, action].filter(item => item !== undefined);

  return (
    <View role="alert" style={[styles.banner, { backgroundColor }]}>
      <View style={styles.message}>
        <AppIcon name={icon} color={color} />
        <View style={styles.text}>
          <Text variant="titleSmall" style={{ color }}>
            {title}
          </Text>
          {body ? (
            <Text variant="bodyMedium" style={{ color }}>
              {body}
            </Text>
          ) : null}
        </View>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <TouchableRipple
              key={label}
              borderless
              role="button"
              onPress={() => onPress()}
              style={styles.action}
            >
              <Text variant="titleSmall" style={{ color }}>
                {label}
              </Text>
            </TouchableRipple>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
  },
  message: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginTop: -spacing.md,
  },
  action: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.card,
  },
});
