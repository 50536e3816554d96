import { StyleSheet } from 'react-native';

import { AppText, Touchable } from '@/components/ui';
import { spacing } from '@/theme';

interface AuthLinkProps {
  prompt: string;
  label: string;
  onPress: () => void;
}

/** A question and the link that answers it, as in "New here? Create an account". */
export function AuthLink({ prompt, label, onPress }: AuthLinkProps) {
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.link}>
      <AppText color="textTertiary">{prompt}</AppText>
      <AppText variant="bodyStrong" color="brand">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
});
