import { StyleSheet, View } from 'react-native';

import { AppText, Icon, IconButton } from '@/components/ui';
import { spacing } from '@/theme';
import type { Site } from '@/types/api';
import { formatCount, joinParts } from '@/utils/formatText';

interface SiteHeaderProps {
  /** Null above the traps that belong to no site. */
  site: Site | null;
  trapCount: number;
  onEdit: (siteId: string) => void;
  onAddTrap: (siteId: string) => void;
}

export function SiteHeader({
  site,
  trapCount,
  onEdit,
  onAddTrap,
}: SiteHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.titleLine}>
        <View style={styles.text}>
          <AppText role="heading" variant="panelTitle" numberOfLines={3}>
            {site?.name ?? 'No site'}
          </AppText>
          <AppText variant="detail" color="textTertiary" numberOfLines={2}>
            {joinParts([
              trapCount > 0 ? formatCount(trapCount, 'trap') : 'No traps yet',
              site?.addressText,
            ])}
          </AppText>
        </View>
        {site && (
          <>
            <IconButton
              icon="create-outline"
              accessibilityLabel={`Edit ${site.name}`}
              onPress={() => onEdit(site.id)}
            />
            <IconButton
              icon="add"
              accessibilityLabel={`Add a trap to ${site.name}`}
              onPress={() => onAddTrap(site.id)}
            />
          </>
        )}
      </View>
      {site?.accessNotes && (
        <View style={styles.accessNotes}>
          <Icon name="key-outline" size={16} color="textSecondary" />
          <AppText variant="detail" color="textSecondary" style={styles.text}>
            {site.accessNotes}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center' },
  accessNotes: { flexDirection: 'row', gap: 6 },
  text: { flex: 1 },
});
