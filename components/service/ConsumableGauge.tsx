import { StyleSheet, View } from 'react-native';

import { AppText, Icon, ProgressBar } from '@/components/ui';
import { spacing } from '@/theme';
import type { ConsumableStatus } from '@/types/api';
import { joinParts } from '@/utils/formatText';

import { describeEstimate, describeLastChange } from './describeServiceStatus';
import { consumableAppearance, dueStatusAppearance } from './serviceAppearance';

interface ConsumableGaugeProps {
  consumable: ConsumableStatus;
  /** The first is the measure that the bar shows. */
  remainingTexts: string[];
  now: Date;
}

export function ConsumableGauge({
  consumable,
  remainingTexts,
  now,
}: ConsumableGaugeProps) {
  const { label, icon } = consumableAppearance[consumable.kind];
  const status = dueStatusAppearance[consumable.status];
  const isOk = consumable.status === 'ok';
  const [headline, ...otherTexts] = remainingTexts;
  const estimate = describeEstimate(consumable, now);
  const outlook = joinParts([
    ...otherTexts,
    estimate && `Runs out in ${estimate}`,
  ]);

  return (
    <View style={styles.gauge}>
      <Icon name={icon} size={22} />
      <View style={styles.body}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText
            variant={isOk ? 'detail' : 'detailStrong'}
            color={isOk ? 'textTertiary' : status.tone}
          >
            {headline ??
              (consumable.kind === 'battery' ? 'No reading' : 'As needed')}
          </AppText>
        </View>
        {consumable.remainingPct !== null && (
          <ProgressBar
            percent={consumable.remainingPct}
            tone={status.tone}
            accessibilityLabel={`${label}, ${status.label}`}
          />
        )}
        <AppText variant="detail" color="textTertiary">
          {joinParts([outlook, describeLastChange(consumable, now)], '\n')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { flexDirection: 'row', gap: spacing.md },
  body: { flex: 1, gap: 6 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
