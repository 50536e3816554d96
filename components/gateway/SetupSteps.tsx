import { View } from 'react-native';

import { AppText, Card } from '@/components/ui';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/theme';

interface SetupStepsProps {
  steps: string[];
}

export function SetupSteps({ steps }: SetupStepsProps) {
  const styles = useStyles();
  return (
    <Card>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <AppText variant="badge" color="brand" allowFontScaling={false}>
              {index + 1}
            </AppText>
          </View>
          <AppText color="textSecondary" style={styles.text}>
            {step}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(palette => ({
  step: { flexDirection: 'row', gap: spacing.md },
  number: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: palette.tones.brand.fill,
  },
  text: { flex: 1, paddingTop: 2 },
}));
