import {
  FieldFrame,
  FieldRow,
  InputButton,
  TextField,
} from '@/components/forms';
import { AppText, Chip, ChipRow } from '@/components/ui';
import type { DraftDetails } from '@/services/outbox/visitDraftFormat';
import type { ServiceActionKind } from '@/types/api';
import { FINDINGS } from '@/utils/service/serviceActions';
import { validateDetails } from '@/utils/visits/visitValidation';

import { findingLabels } from './visitWording';

interface ActionDetailFieldsProps {
  actions: readonly ServiceActionKind[];
  details: DraftDetails;
  /** The values that apply while a field is blank. */
  defaults?: DraftDetails;
  /** Whether the catch count goes to several traps, and could be taken for their total. */
  isCatchCountShared?: boolean;
  onChange: (details: DraftDetails) => void;
}

type TextDetail = Exclude<keyof DraftDetails, 'finding'>;

const FIELD_WEIGHTS = [4, 3];

/** The optional fields that go with an inspection, a bait change and an emptying. */
export function ActionDetailFields({
  actions,
  details,
  defaults = {},
  isCatchCountShared = false,
  onChange,
}: ActionDetailFieldsProps) {
  const errors = validateDetails(details, actions);
  const selectedFinding = details.finding ?? defaults.finding;
  const catchCountText = details.catchCount || defaults.catchCount;
  const catchCount = Number.parseInt(catchCountText ?? '', 10) || 0;

  const getFieldProps = (field: TextDetail, placeholder: string) => ({
    value: details[field] ?? '',
    placeholder: defaults[field] || placeholder,
    error: errors[field],
    returnKeyType: 'done' as const,
    onChangeText: (text: string) => onChange({ ...details, [field]: text }),
  });
  const stepCatchCount = (step: number) =>
    onChange({
      ...details,
      catchCount: String(Math.max(catchCount + step, 0)),
    });

  return (
    <>
      {actions.includes('inspection') && (
        <FieldFrame label="Finding">
          <ChipRow>
            {FINDINGS.map(finding => (
              <Chip
                key={finding}
                role="radio"
                label={findingLabels[finding]}
                isSelected={finding === selectedFinding}
                onPress={() =>
                  onChange({
                    ...details,
                    finding: finding === details.finding ? undefined : finding,
                  })
                }
              />
            ))}
          </ChipRow>
        </FieldFrame>
      )}
      {actions.includes('bait_changed') && (
        <FieldRow weights={FIELD_WEIGHTS}>
          <TextField
            label="Bait product"
            {...getFieldProps('baitProduct', 'Optional')}
          />

          <TextField
            label="Bait amount"
            inputMode="decimal"
            trailing={<AppText color="textTertiary">g</AppText>}
            {...getFieldProps('baitAmountGrams', 'Optional')}
          />
        </FieldRow>
      )}
      {actions.includes('emptied') && (
        <FieldRow weights={FIELD_WEIGHTS}>
          <TextField
            label={isCatchCountShared ? 'Catches per trap' : 'Catches'}
            inputMode="numeric"
            hint={catchCountText === '0' ? 'A false trigger' : undefined}
            trailing={
              <>
                <InputButton
                  icon="remove"
                  accessibilityLabel="One catch fewer"
                  onPress={() => stepCatchCount(-1)}
                />
                <InputButton
                  icon="add"
                  accessibilityLabel="One catch more"
                  onPress={() => stepCatchCount(1)}
                />
              </>
            }
            {...getFieldProps('catchCount', '')}
          />

          <TextField
            label="Species"
            {...getFieldProps('species', 'Optional')}
          />
        </FieldRow>
      )}
    </>
  );
}
