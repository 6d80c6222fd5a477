import { BYTES_PER_MEGABYTE } from '../constants/limits';

export function pluralizeNoun(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** Formats as `1 file` or `1,200 files`. */
export function formatCount(count: number, singular: string, plural?: string): string {
  return `${count.toLocaleString()} ${pluralizeNoun(count, singular, plural)}`;
}

/** Joins the non-empty values as `LG · Kitchen`. */
export function joinDetails(values: (string | null | undefined | false)[]): string {
  return values.filter(Boolean).join(' · ');
}

export function formatFileSize(sizeBytes: number): string {
  const megabytes = sizeBytes / BYTES_PER_MEGABYTE;
  const formatValue = (value: number) =>
    value.toLocaleString(undefined, { maximumFractionDigits: value < 10 ? 1 : 0 });
  if (megabytes >= 1024) {
    return `${formatValue(megabytes / 1024)} GB`;
  }
  return megabytes >= 1 ? `${formatValue(megabytes)} MB` : `${Math.ceil(sizeBytes / 1024)} KB`;
}
