import type { ComponentType } from 'react';
import type { StyleProp, TextInputProps, ViewStyle } from 'react-native';

import type { CalendarDate } from '../domain/calendarDate';

export interface GradientProps {
  colors: string[];
  /** Degrees, as in CSS: 180 runs from top to bottom. */
  angle: number;
  style: StyleProp<ViewStyle>;
}

/** The picker is open while it is mounted. */
export interface DatePickerProps {
  label: string;
  value: CalendarDate;
  onChange(date: CalendarDate): void;
  onClose(): void;
}

/** Views backed by native code, which the entry point supplies. */
export interface NativeViews {
  Gradient: ComponentType<GradientProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** A text input that keeps its bottom sheet above the keyboard. */
  SheetTextInput: ComponentType<TextInputProps>;
}
