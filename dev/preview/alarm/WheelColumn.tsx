import {
  type CSSProperties,
  type KeyboardEvent,
  type PointerEvent,
  type ReactElement,
  useEffect,
  useRef,
  useState,
} from 'react';

import { fontFamilies } from '../../../src/theme/typography';
import { useAppTheme } from '../../../src/theme/useAppTheme';

export const ITEM_HEIGHT = 48;

const INDEX_STEPS_BY_KEY: Partial<Record<string, number>> = {
  ArrowUp: 1,
  ArrowDown: -1,
  PageUp: 5,
  PageDown: -5,
  Home: -Infinity,
  End: Infinity,
};

interface WheelColumnProps {
  label: string;
  options: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** One wheel of the time picker. It responds to scrolling, dragging, clicks and arrow keys. */
export function WheelColumn({
  label,
  options,
  selectedIndex,
  onSelect,
}: WheelColumnProps): ReactElement {
  const { colors } = useAppTheme();
  const columnRef = useRef<HTMLDivElement>(null);
  const dragStartRef = useRef<{ y: number; index: number } | null>(null);
  const [initialIndex] = useState(selectedIndex);

  useEffect(() => {
    columnRef.current?.scrollTo({ top: initialIndex * ITEM_HEIGHT });
  }, [initialIndex]);

  function clampIndex(index: number): number {
    return Math.min(Math.max(Math.round(index), 0), options.length - 1);
  }

  function scrollToIndex(index: number): void {
    onSelect(clampIndex(index));
    columnRef.current?.scrollTo({ top: clampIndex(index) * ITEM_HEIGHT });
  }

  function handleKeyDown(event: KeyboardEvent): void {
    const step = INDEX_STEPS_BY_KEY[event.key];
    if (step !== undefined) {
      event.preventDefault();
      scrollToIndex(selectedIndex + step);
    }
  }

  function handlePointerDown({ clientY, pointerType }: PointerEvent): void {
    dragStartRef.current =
      pointerType === 'mouse' ? { y: clientY, index: selectedIndex } : null;
  }

  function handlePointerMove(event: PointerEvent): void {
    const dragStart = dragStartRef.current;
    if (dragStart === null || event.buttons === 0) {
      dragStartRef.current = null;
      return;
    }
    const indexOffset = Math.round((dragStart.y - event.clientY) / ITEM_HEIGHT);
    if (dragStart.index + indexOffset !== selectedIndex) {
      // Capturing also keeps the release from clicking an option.
      event.currentTarget.setPointerCapture(event.pointerId);
      scrollToIndex(dragStart.index + indexOffset);
    }
  }

  return (
    <div
      ref={columnRef}
      role="spinbutton"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={options.length - 1}
      aria-valuenow={selectedIndex}
      aria-valuetext={options[selectedIndex]}
      onKeyDown={handleKeyDown}
      onPointerDown={handlePointerDown}
      onPointerMove={handlePointerMove}
      onScroll={({ currentTarget }) =>
        onSelect(clampIndex(currentTarget.scrollTop / ITEM_HEIGHT))
      }
      style={{ ...columnStyle, color: colors.onSurfaceVariant }}
    >
      {options.map((option, index) => (
        <div
          key={option}
          onClick={() => scrollToIndex(index)}
          style={
            index === selectedIndex
              ? { ...selectedOptionStyle, color: colors.onPrimaryContainer }
              : optionStyle
          }
        >
          {option}
        </div>
      ))}
    </div>
  );
}

const columnStyle: CSSProperties = {
  position: 'relative',
  boxSizing: 'border-box',
  width: 80,
  height: 5 * ITEM_HEIGHT,
  paddingBlock: 2 * ITEM_HEIGHT,
  overflowY: 'scroll',
  overscrollBehavior: 'contain',
  scrollSnapType: 'y mandatory',
  scrollbarWidth: 'none',
  maskImage: 'linear-gradient(transparent, #000 40%, #000 60%, transparent)',
  outlineOffset: -2,
  cursor: 'grab',
  userSelect: 'none',
};

const optionStyle: CSSProperties = {
  height: ITEM_HEIGHT,
  lineHeight: `${ITEM_HEIGHT}px`,
  textAlign: 'center',
  scrollSnapAlign: 'center',
  fontFamily: fontFamilies.regular,
  fontSize: 24,
  fontVariantNumeric: 'tabular-nums',
  transition: 'font-size 120ms',
};

const selectedOptionStyle: CSSProperties = {
  ...optionStyle,
  fontFamily: fontFamilies.medium,
  fontSize: 32,
};
