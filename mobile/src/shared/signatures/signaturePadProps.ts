export interface SignaturePadProps {
  /** Called after each stroke with the whole drawing as a PNG data URL. Remount the pad to clear it. */
  onChange(dataUrl: string): void;
}
