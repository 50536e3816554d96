import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Avatar,
  BadgeList,
  Card,
  Icon,
  Touchable,
} from '@/components/ui';
import { spacing } from '@/theme';
import type { Customer, Trap } from '@/types/api';
import { formatCount, joinParts } from '@/utils/formatText';

import { getCustomerBadges } from './customerBadges';

interface CustomerCardProps {
  customer: Customer;
  siteCount: number;
  traps: readonly Trap[];
  onPress: (customer: Customer) => void;
}

const AVATAR_INDENT = 52;

export const CustomerCard = memo(function CustomerCard({
  customer,
  siteCount,
  traps,
  onPress,
}: CustomerCardProps) {
  const badges = getCustomerBadges(traps);
  const location =
    siteCount > 1
      ? formatCount(siteCount, 'site')
      : customer.addressText?.split(/[,\n]/)[0];
  const subtitle = joinParts([
    location,
    traps.length > 0 ? formatCount(traps.length, 'trap') : 'No traps yet',
  ]);

  return (
    <Card isPadded={false}>
      <Touchable
        accessibilityLabel={joinParts(
          [customer.name, subtitle, ...badges.map(badge => badge.label)],
          ', '
        )}
        onPress={() => onPress(customer)}
        style={styles.content}
      >
        <View style={styles.identity}>
          <Avatar name={customer.name} />
          <View style={styles.titles}>
            <AppText variant="rowTitle" numberOfLines={2}>
              {customer.name}
            </AppText>
            <AppText variant="detail" color="textTertiary" numberOfLines={2}>
              {subtitle}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={18} color="textTertiary" />
        </View>
        {badges.length > 0 && (
          <View style={styles.badges}>
            <BadgeList badges={badges} />
          </View>
        )}
      </Touchable>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: 14 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 1 },
  badges: { marginLeft: AVATAR_INDENT },
});
