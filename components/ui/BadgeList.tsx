import { Badge, BadgeRow, type BadgeProps } from './Badge';

interface BadgeListProps {
  badges: readonly BadgeProps[];
}

/** Renders nothing without `badges`. */
export function BadgeList({ badges }: BadgeListProps) {
  if (badges.length === 0) return null;
  return (
    <BadgeRow>
      {badges.map(badge => (
        <Badge key={badge.label} {...badge} />
      ))}
    </BadgeRow>
  );
}
