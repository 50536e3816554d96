import { Avatar, BadgeList, ListRow, type BadgeProps } from '@/components/ui';
import type { Member, Role } from '@/types/api';
import { joinParts } from '@/utils/formatText';

interface MemberRowProps {
  member: Pick<Member, 'name' | 'email' | 'role'>;
  extraBadges?: BadgeProps[];
  onPress?: () => void;
}

const badgesByRole: Record<Role, BadgeProps> = {
  owner: { label: 'Owner', tone: 'brand', icon: 'key' },
  technician: { label: 'Technician', tone: 'muted' },
};

export function MemberRow({
  member,
  extraBadges = [],
  onPress,
}: MemberRowProps) {
  const badges = [badgesByRole[member.role], ...extraBadges];
  return (
    <ListRow
      title={member.name}
      subtitle={member.email}
      subtitleLineCount={onPress ? 1 : 4}
      leading={<Avatar name={member.name} />}
      accessibilityLabel={joinParts(
        [member.name, member.email, ...badges.map(badge => badge.label)],
        ', '
      )}
      onPress={onPress}
    >
      <BadgeList badges={badges} />
    </ListRow>
  );
}
