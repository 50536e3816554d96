import { View } from 'react-native';

import { AppText, Card, Icon, Touchable, type IconName } from '@/components/ui';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { spacing } from '@/theme';
import type { Customer } from '@/types/api';
import { createEmailUrl, createPhoneUrl } from '@/utils/contactLinks';

interface ContactCardProps {
  customer: Customer;
  onOpenUrl: (url: string) => void;
}

interface ContactLinkProps {
  icon: IconName;
  verb: string;
  text: string;
  onPress: () => void;
}

function ContactLink({ icon, verb, text, onPress }: ContactLinkProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="link"
      accessibilityLabel={`${verb} ${text}`}
      onPress={onPress}
      style={styles.link}
    >
      <Icon name={icon} size={18} color="brand" />
      <AppText
        variant="bodyStrong"
        color="brand"
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

/** Renders nothing for a customer who has only a name. */
export function ContactCard({ customer, onOpenUrl }: ContactCardProps) {
  const styles = useStyles();
  const { contactName, addressText, notes, phone, email } = customer;
  const phoneUrl = phone && createPhoneUrl(phone);
  const lines = (
    [
      { icon: 'person-outline', text: contactName },
      { icon: 'location-outline', text: addressText },
      { icon: 'call-outline', text: phoneUrl ? null : phone },
      { icon: 'document-text-outline', text: notes },
    ] as const
  ).filter(line => line.text);
  if (lines.length === 0 && !phone && !email) return null;

  return (
    <Card isPadded={false} style={styles.card}>
      {lines.length > 0 && (
        <View style={styles.lines}>
          {lines.map(({ icon, text }) => (
            <View key={icon} style={styles.line}>
              <Icon name={icon} size={18} color="textTertiary" />
              <AppText selectable color="textSecondary" style={styles.text}>
                {text}
              </AppText>
            </View>
          ))}
        </View>
      )}
      <View style={styles.links}>
        {phone && phoneUrl && (
          <ContactLink
            icon="call"
            verb="Call"
            text={phone}
            onPress={() => onOpenUrl(phoneUrl)}
          />
        )}
        {email && (
          <ContactLink
            icon="mail"
            verb="E-mail"
            text={email}
            onPress={() => onOpenUrl(createEmailUrl(email))}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(palette => ({
  card: { overflow: 'hidden' },
  lines: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  line: { flexDirection: 'row', gap: 10 },
  // The offset hides the first link's divider when no line is above it.
  links: { marginTop: -1 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: 14,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
  text: { flex: 1 },
}));
