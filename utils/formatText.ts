const numberFormat = new Intl.NumberFormat('en-GB');

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 trap", "2,000 traps". */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present, as in "Snap trap · Dry store". */
export function joinParts(
  parts: (string | false | null | undefined)[],
  separator = ' · '
): string {
  return parts.filter(Boolean).join(separator);
}

export function formatInitials(name: string): string {
  const initials = name
    .split(/\s+/)
    .flatMap(word => word.match(/[\p{L}\p{N}]/u) ?? []);
  return initials.slice(0, 2).join('').toUpperCase();
}

export function formatCoordinates({
  lat,
  lng,
}: {
  lat: number;
  lng: number;
}): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
