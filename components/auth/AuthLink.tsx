import { StyleSheet } from 'react-native';

import { AppText, Touchable } from '@/components/ui';

interface AuthLinkProps {
  prompt: string;
  label: string;
  onPress: () => void;
}

/** A question and the link that answers it, as in "New here? Create an account". */
export function AuthLink({ prompt, label, onPress }: AuthLinkProps) {
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.link}>
      <AppText color="textTertiary" style={styles.text}>
        {prompt}{' '}
        <AppText variant="bodyStrong" color="brand">
          {label}
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center' },
  text: { textAlign: 'center' },
});
