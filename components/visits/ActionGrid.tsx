import { View } from 'react-native';

import { AppText, Icon, Touchable, useIsLargeText } from '@/components/ui';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { radii, spacing } from '@/theme';
import type { ServiceActionKind } from '@/types/api';
import { joinParts } from '@/utils/formatText';

import { actionIcons, actionLabels } from './visitWording';

export interface ActionChoice {
  action: ServiceActionKind;
  /** `mixed` when only some of the traps that can have the action have it. */
  state: boolean | 'mixed';
  caption?: string;
}

interface ActionGridProps {
  choices: ActionChoice[];
  /** Ends each accessibility label, as in "Inspection at T-03". */
  trapLabel?: string;
  onChange: (action: ServiceActionKind, isApplied: boolean) => void;
}

/** Unlike chips, the tiles keep their positions when ticked, so quick taps do not miss. */
export function ActionGrid({ choices, trapLabel, onChange }: ActionGridProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.grid}>
      {choices.map(({ action, state, caption }) => {
        const isChecked = state === true;
        const isMixed = state === 'mixed';
        const color = isChecked ? 'onPrimary' : 'textSecondary';
        const name = joinParts([actionLabels[action], trapLabel], ' at ');
        return (
          <View
            key={action}
            style={[styles.cell, isLargeText && styles.wideCell]}
          >
            <Touchable
              role="checkbox"
              aria-checked={state}
              accessibilityLabel={joinParts([name, caption], ', ')}
              onPress={() => onChange(action, !isChecked)}
              style={[
                styles.tile,
                isChecked && styles.checked,
                isMixed && styles.mixed,
              ]}
            >
              <Icon
                name={
                  state
                    ? `${isMixed ? 'remove' : 'checkmark'}-circle`
                    : actionIcons[action]
                }
                color={isMixed ? 'brand' : color}
              />
              <View style={styles.texts}>
                <AppText variant="detailStrong" color={color}>
                  {actionLabels[action]}
                </AppText>
                {caption ? (
                  <AppText variant="caption" color={color}>
                    {caption}
                  </AppText>
                ) : null}
              </View>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(palette => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '50%', padding: spacing.xs },
  wideCell: { width: '100%' },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 6,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: radii.card,
    backgroundColor: palette.card,
  },
  checked: { backgroundColor: palette.primary, borderColor: palette.primary },
  mixed: {
    backgroundColor: palette.tones.brand.fill,
    borderColor: palette.primary,
  },
  texts: { flex: 1 },
}));
