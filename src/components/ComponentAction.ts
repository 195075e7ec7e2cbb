import type { IconName } from './AppIcon';

export interface ComponentAction {
  label: string;
  icon?: IconName;
  onPress: () => void;
}
