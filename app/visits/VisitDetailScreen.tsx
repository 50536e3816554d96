import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { VisitReportFooter } from '@/app/reports/VisitReportFooter';
import {
  ListContent,
  PendingContent,
  Screen,
  StackHeader,
} from '@/components/layout';
import { FieldSheet } from '@/components/modals';
import { Button, GroupedItem, SectionHeader } from '@/components/ui';
import { VisitSummaryCard } from '@/components/visits/VisitSummaryCard';
import { VisitTrapRow } from '@/components/visits/VisitTrapRow';
import { useCustomer } from '@/hooks/customers/useCustomers';
import { useRequireConnection } from '@/hooks/data/useRequireConnection';
import { useTraps } from '@/hooks/traps/useTraps';
import { useNow } from '@/hooks/useNow';
import { useVisitDetail } from '@/hooks/visits/useVisitDetail';
import { spacing } from '@/theme';
import type { RootScreenProps } from '@/types/navigation';
import { reasonSchema } from '@/utils/forms/fieldSchemas';

const reasonPresets = ['Wrong customer', 'Wrong traps', 'Duplicate'].map(
  text => ({ label: text, text })
);

export function VisitDetailScreen({
  navigation,
  route,
}: RootScreenProps<'VisitDetail'>) {
  const now = useNow();
  const requireConnection = useRequireConnection();
  const { trapsById } = useTraps();
  const { visit, error, refresh, canVoid, markVoid } = useVisitDetail(
    route.params.visitId
  );
  const customer = useCustomer(visit?.customerId);
  const [isVoidSheetOpen, setIsVoidSheetOpen] = useState(false);

  const header = <StackHeader title="Visit" subtitle={visit?.customerName} />;
  if (!visit) {
    return (
      <Screen header={header}>
        <PendingContent subject="this visit" error={error} onRetry={refresh} />
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={<VisitReportFooter visit={visit} />}>
      <ListContent
        data={visit.traps}
        keyExtractor={trap => trap.trapId}
        onRefresh={refresh}
        ListHeaderComponent={
          <View style={styles.header}>
            <VisitSummaryCard visit={visit} now={now} />
            {canVoid && (
              <Button
                variant="outline"
                icon="ban"
                label="Void this visit"
                onPress={() =>
                  setIsVoidSheetOpen(requireConnection('Voiding a visit'))
                }
              />
            )}
            {visit.voidedAt && customer && (
              <Button
                variant="outline"
                icon="create-outline"
                label="Correct and register again"
                onPress={() =>
                  navigation.replace('VisitForm', {
                    customerId: customer.id,
                    voidedVisit: visit,
                  })
                }
              />
            )}
            {visit.traps.length > 0 && <SectionHeader title="Traps" />}
          </View>
        }
        renderItem={({ item: { trapId }, item, index }) => (
          <GroupedItem
            isFirst={index === 0}
            isLast={index === visit.traps.length - 1}
          >
            <VisitTrapRow
              trap={item}
              onPress={
                trapsById.has(trapId)
                  ? () => navigation.push('TrapDetail', { trapId })
                  : undefined
              }
            />
          </GroupedItem>
        )}
      />
      {isVoidSheetOpen && (
        <FieldSheet
          title="Void this visit?"
          label="Reason"
          hint="The visit stays in the log, marked as void. Its traps become due again as if it had not happened. This cannot be undone."
          initialText=""
          schema={reasonSchema}
          inputProps={{ placeholder: 'What was wrong?' }}
          presets={reasonPresets}
          submitLabel="Void visit"
          successMessage="Visit voided"
          onSave={markVoid}
          onClose={() => setIsVoidSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
});
