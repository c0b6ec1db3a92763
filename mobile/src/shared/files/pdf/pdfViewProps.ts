export interface PdfViewProps {
  content: Uint8Array;
  /** The document is damaged or needs a password. Must be stable. */
  onError(): void;
}
