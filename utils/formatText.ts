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

const MAX_LISTED_NAME_COUNT = 4;

/** "T-01 and T-02", or "T-01, T-02, T-03 and 9 more". */
export function formatNameList(names: readonly string[]): string {
  const hiddenCount = names.length - MAX_LISTED_NAME_COUNT + 1;
  const parts =
    hiddenCount > 1
      ? [...names.slice(0, -hiddenCount), `${formatNumber(hiddenCount)} more`]
      : names;
  return joinParts([parts.slice(0, -1).join(', '), parts.at(-1)], ' and ');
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
