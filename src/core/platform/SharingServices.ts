import type { ComponentType, ReactNode } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

/** Both methods resolve to true only if the system confirms success. False means canceled or unknown. */
export interface Sharing {
  /** Opens the share sheet. `fileName` ends in `.png`. */
  sharePng(pngBase64: string, fileName: string): Promise<boolean>;
  /** Opens the print dialog. */
  printHtml(html: string, jobName: string): Promise<boolean>;
}

export interface ViewCapture {
  /** Renders `view`, which needs `collapsable={false}`, to a base64 PNG of `size` pixels. */
  capturePng(
    view: View,
    size: { width: number; height: number },
  ): Promise<string>;
}

export interface GradientProps {
  /** From the top left corner to the bottom right. */
  colors: string[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface SharingServices {
  sharing: Sharing;
  viewCapture: ViewCapture;
  Gradient: ComponentType<GradientProps>;
}
