import { useState } from 'react';

import { createAddressOption } from '@/components/customers/addressOption';
import { SelectField } from '@/components/forms';
import { PeriodSheet } from '@/components/log/PeriodSheet';
import { OptionSheet } from '@/components/modals';
import type { Site } from '@/types/api';
import { describePeriod, type Period, type PeriodPreset } from '@/utils/period';

interface ReportScopeFieldsProps {
  period: Period;
  sites: readonly Site[];
  site: Site | undefined;
  now: Date;
  onChangePeriod: (period: Period) => void;
  onChangeSite: (siteId: string | undefined) => void;
}

const PRESETS: PeriodPreset[] = [
  'last30Days',
  'thisMonth',
  'lastMonth',
  'lastQuarter',
  'last12Months',
  'lastYear',
];
const ALL_SITES_LABEL = 'All sites';

export function ReportScopeFields({
  period,
  sites,
  site,
  now,
  onChangePeriod,
  onChangeSite,
}: ReportScopeFieldsProps) {
  const [openSheet, setOpenSheet] = useState<'period' | 'site' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <SelectField
        label="Period"
        icon="calendar-outline"
        valueText={describePeriod(period)}
        onPress={() => setOpenSheet('period')}
      />
      {sites.length > 0 && (
        <SelectField
          label="Site"
          icon="business-outline"
          valueText={site?.name ?? ALL_SITES_LABEL}
          onPress={() => setOpenSheet('site')}
        />
      )}
      {openSheet === 'period' && (
        <PeriodSheet
          title="Report period"
          presets={PRESETS}
          selectedPeriod={period}
          now={now}
          onSelect={onChangePeriod}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'site' && (
        <OptionSheet
          title="Site"
          options={[
            { value: undefined, label: ALL_SITES_LABEL },
            ...sites.map(createAddressOption),
          ]}
          selectedValue={site?.id}
          onSelect={onChangeSite}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
