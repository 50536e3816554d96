import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getServiceBadge,
  PENDING_VISIT_BADGE,
} from '@/components/service/serviceBadges';
import {
  AppText,
  Badge,
  IconButton,
  SelectionMark,
  Touchable,
} from '@/components/ui';
import type { DraftTrap } from '@/services/outbox/visitDraftFormat';
import { spacing } from '@/theme';
import type { ServiceActionKind } from '@/types/api';
import { hasSameItems } from '@/utils/collections';
import { joinParts } from '@/utils/formatText';
import { getSharedActions, type TrapOption } from '@/utils/visits/visitDraft';
import { detailsSchema, pickDetails } from '@/utils/visits/visitRequest';
import { getFirstError, validateTrap } from '@/utils/visits/visitValidation';

import { describeAction } from './visitWording';

interface TrapOptionRowProps {
  option: TrapOption;
  draftTrap: DraftTrap | undefined;
  sharedActions: readonly ServiceActionKind[];
  isSiteShown: boolean;
  /** A visit that covers the trap is already in the outbox. */
  hasPendingVisit: boolean;
  /** Why the server refused this trap. */
  rejection?: string;
  onSelect: (options: TrapOption[], isSelected: boolean) => void;
  onAdjust: (option: TrapOption) => void;
}

export function describeTrapOption(
  { trap, typeName, siteName }: TrapOption,
  isSiteShown = true
): string {
  if (!trap) return 'No longer at this customer';
  return joinParts([typeName, isSiteShown && siteName, trap.locationNote]);
}

/** Null while the trap has only the shared work, so that ticking a row does not resize it. */
function describeOwnWork(
  { actions, details, note }: DraftTrap,
  sharedActions: readonly ServiceActionKind[]
): string | null {
  const ownDetails = detailsSchema.parse(pickDetails(details, actions));
  const hasOwnInput = Object.keys(ownDetails).length > 0 || note.trim() !== '';
  if (!hasOwnInput && hasSameItems(actions, sharedActions)) return null;

  const actionTexts = actions.map(action => describeAction(action, ownDetails));
  return (
    joinParts([...actionTexts, note.trim() && `“${note.trim()}”`]) ||
    'No work ticked'
  );
}

export const TrapOptionRow = memo(function TrapOptionRow({
  option,
  draftTrap,
  sharedActions,
  isSiteShown,
  hasPendingVisit,
  rejection,
  onSelect,
  onAdjust,
}: TrapOptionRowProps) {
  const { label, trap } = option;
  const isSelected = draftTrap?.isSelected ?? false;
  const need = trap?.serviceNeeds[0];
  const badge = hasPendingVisit
    ? PENDING_VISIT_BADGE
    : need && getServiceBadge(need, trap);
  const description = describeTrapOption(option, isSiteShown);
  const error =
    draftTrap?.isSelected &&
    (getFirstError(validateTrap(draftTrap)) ?? rejection);
  const statusText =
    error ||
    (draftTrap?.isSelected &&
      describeOwnWork(draftTrap, getSharedActions(sharedActions, option)));

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        accessibilityLabel={joinParts(
          [label, description, badge?.label, statusText],
          ', '
        )}
        onPress={() => onSelect([option], !isSelected)}
        style={styles.checkbox}
      >
        <SelectionMark isSelected={isSelected} />
        <View style={styles.body}>
          <View style={styles.titleLine}>
            <AppText variant="rowTitle" numberOfLines={2} style={styles.label}>
              {label}
            </AppText>
            {badge && <Badge {...badge} />}
          </View>
          <AppText variant="detail" color="textTertiary" numberOfLines={2}>
            {description}
          </AppText>
          {statusText ? (
            <AppText
              variant="detailStrong"
              color={error ? 'danger' : 'brand'}
              numberOfLines={3}
            >
              {statusText}
            </AppText>
          ) : null}
        </View>
      </Touchable>
      <IconButton
        icon="create-outline"
        accessibilityLabel={`Adjust ${label}`}
        onPress={() => onAdjust(option)}
        style={styles.adjustButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingVertical: 10,
  },
  body: { flex: 1, gap: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  label: { flexShrink: 1 },
  adjustButton: { width: 52 },
});
