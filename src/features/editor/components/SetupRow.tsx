import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../../components/ListRow';
import { radius } from '../../../theme/spacing';
import { useAppTheme } from '../../../theme/useAppTheme';

/** An outlined row that leads to the setup screen of a task. */
export function SetupRow(props: ComponentProps<typeof ListRow>): ReactElement {
  const { colors } = useAppTheme();

  return (
    <View style={[styles.outline, { borderColor: colors.outlineVariant }]}>
      <ListRow showChevron {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: 1, borderRadius: radius.md, overflow: 'hidden' },
});
