import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldRow, FormTextField } from '@/components/forms';
import { consumableAppearance } from '@/components/service/serviceAppearance';
import { AppText, SwitchRow } from '@/components/ui';
import type { TrapTypeControl } from '@/hooks/trapTypes/useTrapTypeForm';
import type { ConsumableKind } from '@/types/api';

interface ConsumableRuleFieldsProps {
  control: TrapTypeControl;
  kind: ConsumableKind;
}

const LIMIT_FIELDS = [
  { name: 'intervalDays', label: 'Change every', unit: 'days' },
  { name: 'activationCapacity', label: 'Or after', unit: 'strikes' },
] as const;

export function ConsumableRuleFields({
  control,
  kind,
}: ConsumableRuleFieldsProps) {
  const { label: kindLabel, icon } = consumableAppearance[kind];
  const { field } = useController({ control, name: `rules.${kind}.isUsed` });

  return (
    <>
      <SwitchRow
        title={kindLabel}
        subtitle={
          kind === 'battery' && field.value
            ? 'Also due when the trap reports 15% or less'
            : undefined
        }
        icon={icon}
        value={field.value}
        onChange={field.onChange}
      />
      {field.value && (
        <View style={styles.limits}>
          <FieldRow>
            {LIMIT_FIELDS.map(({ name, label, unit }) => (
              <FormTextField
                key={name}
                control={control}
                name={`rules.${kind}.${name}`}
                label={label}
                accessibilityLabel={`${kindLabel} limit in ${unit}`}
                placeholder="–"
                inputMode="numeric"
                returnKeyType="done"
                trailing={<AppText color="textTertiary">{unit}</AppText>}
              />
            ))}
          </FieldRow>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  limits: { paddingHorizontal: 14, paddingBottom: 14 },
});
