import { StyleSheet, View } from 'react-native';

import {
  AppText,
  BadgeList,
  Icon,
  NavyPanel,
  navyTextStyles,
  Touchable,
  type IconName,
} from '@/components/ui';
import { brandColors, spacing } from '@/theme';
import type { Customer, Trap } from '@/types/api';
import { createEmailUrl, createPhoneUrl } from '@/utils/customers/contactLinks';
import { formatCount, joinParts } from '@/utils/formatText';

import { getCustomerBadges } from './customerBadges';

interface CustomerPanelProps {
  customer: Customer;
  traps: readonly Trap[];
  siteCount: number;
  onOpenUrl: (url: string) => void;
}

interface ContactLinkProps {
  icon: IconName;
  verb: string;
  text: string;
  onPress: () => void;
}

function ContactLink({ icon, verb, text, onPress }: ContactLinkProps) {
  return (
    <Touchable
      role="link"
      accessibilityLabel={`${verb} ${text}`}
      onPress={onPress}
      style={styles.link}
    >
      <Icon name={icon} size={16} style={navyTextStyles.accent} />
      <AppText
        variant="bodyStrong"
        numberOfLines={1}
        style={[styles.linkText, navyTextStyles.primary]}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

/** How the customer's traps are doing, and how to reach the customer. */
export function CustomerPanel({
  customer,
  traps,
  siteCount,
  onOpenUrl,
}: CustomerPanelProps) {
  const { contactName, addressText, phone, email } = customer;
  const phoneUrl = phone && createPhoneUrl(phone);
  const contactText = joinParts([contactName, !phoneUrl && phone]);
  const details = joinParts(
    [addressText, contactText && `Contact: ${contactText}`],
    '\n'
  );
  const hasText = traps.length > 0 || details !== '';
  if (!hasText && !phoneUrl && !email) return null;

  return (
    <NavyPanel style={styles.panel}>
      {traps.length > 0 && (
        <AppText variant="metric" style={navyTextStyles.primary}>
          {joinParts(
            [
              formatCount(traps.length, 'trap'),
              siteCount > 1 && formatCount(siteCount, 'site'),
            ],
            ' at '
          )}
        </AppText>
      )}
      <BadgeList badges={getCustomerBadges(traps)} />
      {details ? (
        <AppText selectable style={navyTextStyles.secondary}>
          {details}
        </AppText>
      ) : null}
      {phoneUrl || email ? (
        <View
          style={[
            styles.links,
            hasText ? styles.linksAfterText : styles.linksAlone,
          ]}
        >
          {phone && phoneUrl ? (
            <ContactLink
              icon="call"
              verb="Call"
              text={phone}
              onPress={() => onOpenUrl(phoneUrl)}
            />
          ) : null}
          {email ? (
            <ContactLink
              icon="mail"
              verb="E-mail"
              text={email}
              onPress={() => onOpenUrl(createEmailUrl(email))}
            />
          ) : null}
        </View>
      ) : null}
    </NavyPanel>
  );
}

const styles = StyleSheet.create({
  // Clips the first link's divider when no text is above it.
  panel: { overflow: 'hidden' },
  // The links' touch targets replace the panel's padding.
  links: { marginBottom: -spacing.lg },
  linksAlone: { marginTop: -spacing.lg - 1 },
  linksAfterText: { marginTop: spacing.xs },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: brandColors.onNavyBorder,
  },
  linkText: { flexShrink: 1 },
});
