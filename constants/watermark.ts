export const WATERMARK_TEXT = 'Progress Photo Journal';
