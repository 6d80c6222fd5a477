import type { ComponentType, PropsWithChildren } from 'react';

export interface DateTimePickerProps {
  isVisible: boolean;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` in date mode and `HH:mm` in time mode. `onConfirm` uses the same format. */
  value: string;
  isDarkTheme: boolean;
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface PdfViewProps {
  uri: string;
  /** Called after loading and on each page change. `pageNumber` starts at 1. */
  onPageChange(pageNumber: number, pageCount: number): void;
  onError(error: unknown): void;
}

export interface NativeViews {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
  /** Draws its children above natively presented screens, and passes other touches through. */
  WindowOverlay: ComponentType<PropsWithChildren>;
}
