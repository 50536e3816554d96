import { FieldSheet } from '@/components/modals';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { AppText } from '@/components/ui';
import { useProfile } from '@/hooks/settings/useProfile';
import { companyTimeoutSchema } from '@/utils/auth/accountSchemas';
import { joinParts } from '@/utils/formatText';
import { formatTimeout } from '@/utils/formatTime';

import { EditableRow } from './EditableRow';

const presets = [15, 60, 360, 1440].map(minutes => ({
  label: formatTimeout(minutes),
  text: String(minutes),
}));

export function SignalTimeoutSettings() {
  const { company, isOwner, saveCompany } = useProfile();
  return (
    <SettingsGroup
      title="Whole company"
      footnote={joinParts(
        [
          'A trap that stays silent for longer raises an alert. A trap type can have its own timeout.',
          !isOwner && 'Only the owner can change this.',
        ],
        ' '
      )}
    >
      <EditableRow
        title="Signal timeout"
        valueText={formatTimeout(company.signalTimeoutMin)}
        icon="cloud-offline-outline"
        isReadOnly={!isOwner}
        renderSheet={closeSheet => (
          <FieldSheet
            title="Change signal timeout"
            label="Minutes without a report"
            hint="From 15 to 1,440. Allow for a missed report or two."
            initialText={String(company.signalTimeoutMin)}
            schema={companyTimeoutSchema}
            inputProps={{
              inputMode: 'numeric',
              selectTextOnFocus: true,
              trailing: <AppText color="textTertiary">min</AppText>,
            }}
            presets={presets}
            successMessage="Signal timeout saved"
            onSave={signalTimeoutMin => saveCompany({ signalTimeoutMin })}
            onClose={closeSheet}
          />
        )}
      />
    </SettingsGroup>
  );
}
