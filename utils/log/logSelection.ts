import type { LogFilter } from '@/services/log.service';
import type { LogKind } from '@/types/api';
import { formatCount } from '@/utils/formatText';
import { describePeriod, resolvePeriod, type Period } from '@/utils/period';

export interface LogType {
  label: string;
  kinds: readonly [LogKind, ...LogKind[]];
}

export const LOG_TYPES: readonly LogType[] = [
  {
    label: 'Alerts',
    kinds: ['notification', 'signal_restored', 'email_failed'],
  },
  { label: 'Confirmations', kinds: ['notification_confirmed'] },
  { label: 'Visits', kinds: ['visit', 'visit_voided'] },
  { label: 'Service actions', kinds: ['service'] },
  { label: 'Notes', kinds: ['note'] },
  { label: 'Position changes', kinds: ['position_changed'] },
  { label: 'Counter resets', kinds: ['counter_reset'] },
  {
    label: 'Traps added, edited or deleted',
    kinds: ['trap_created', 'trap_updated', 'trap_deleted'],
  },
];

/** Carries its own label, because no store holds a deleted record. */
export interface RecordChoice {
  id: string;
  label: string;
}

export type RecordFilterName = 'customer' | 'site' | 'trap';

/** What the user has chosen in the Log tab. An absent field does not filter. */
export interface LogSelection extends Partial<
  Record<RecordFilterName, RecordChoice>
> {
  types?: readonly LogType[];
  period?: Period;
}

export type LogFilterName = keyof LogSelection;

const narrowerFilters: Record<RecordFilterName, LogSelection> = {
  customer: { site: undefined, trap: undefined },
  site: { trap: undefined },
  trap: {},
};

/** Also clears the narrower filters, whose records may lie outside `choice`. */
export function selectRecord(
  selection: LogSelection,
  name: RecordFilterName,
  choice: RecordChoice
): LogSelection {
  return { ...selection, ...narrowerFilters[name], [name]: choice };
}

export function createLogFilter(
  { customer, site, trap, types, period }: LogSelection,
  now: Date,
  timeZone: string
): LogFilter {
  return {
    customerId: customer?.id,
    siteId: site?.id,
    trapId: trap?.id,
    kinds: types?.flatMap(type => type.kinds),
    ...(period && resolvePeriod(period, now)),
    timeZone,
  };
}

interface FilterDescription {
  name: LogFilterName;
  label: string;
  valueText: string | undefined;
}

export function describeFilters(selection: LogSelection): FilterDescription[] {
  const { customer, site, trap, types = [], period } = selection;
  const typesText =
    types.length > 1 ? formatCount(types.length, 'type') : types[0]?.label;
  return [
    { name: 'customer', label: 'Customer', valueText: customer?.label },
    { name: 'trap', label: 'Trap', valueText: trap?.label },
    { name: 'types', label: 'Type', valueText: typesText },
    {
      name: 'period',
      label: 'Date',
      valueText: period && describePeriod(period),
    },
    { name: 'site', label: 'Site', valueText: site?.label },
  ];
}
