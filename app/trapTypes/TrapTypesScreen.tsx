import { useMemo } from 'react';

import {
  PendingContent,
  Screen,
  ScrollContent,
  StackHeader,
} from '@/components/layout';
import { TrapTypeRow } from '@/components/trapTypes/TrapTypeRow';
import { AppText, IconButton, ListGroup, SectionLabel } from '@/components/ui';
import { useSession } from '@/hooks/auth/useSession';
import { useRequireConnection } from '@/hooks/data/useRequireConnection';
import { useTraps } from '@/hooks/traps/useTraps';
import { useTrapTypes } from '@/hooks/trapTypes/useTrapTypes';
import type { TrapType } from '@/types/api';
import type { RootScreenProps } from '@/types/navigation';
import { groupBy } from '@/utils/collections';
import { formatCount } from '@/utils/formatText';

export function TrapTypesScreen({ navigation }: RootScreenProps<'TrapTypes'>) {
  const { isOwner } = useSession();
  const requireConnection = useRequireConnection();
  const { trapTypes, status, error, refresh } = useTrapTypes();
  const { traps } = useTraps();
  const trapsByType = useMemo(
    () => groupBy(traps, trap => trap.typeId),
    [traps]
  );
  const activeTypes = trapTypes.filter(trapType => !trapType.archived);
  const archivedTypes = trapTypes.filter(trapType => trapType.archived);

  function openForm(params?: { typeId: string }) {
    if (requireConnection(`${params ? 'Editing' : 'Adding'} a trap type`)) {
      navigation.navigate('TrapTypeForm', params);
    }
  }

  const renderRow = (trapType: TrapType) => (
    <TrapTypeRow
      key={trapType.id}
      trapType={trapType}
      trapCount={trapsByType.get(trapType.id)?.length ?? 0}
      onPress={isOwner ? () => openForm({ typeId: trapType.id }) : undefined}
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title="Trap types"
          subtitle={
            status === 'ready'
              ? formatCount(activeTypes.length, 'type')
              : undefined
          }
          action={
            isOwner && (
              <IconButton
                icon="add"
                accessibilityLabel="Add trap type"
                onPress={() => openForm()}
              />
            )
          }
        />
      }
    >
      {status === 'ready' ? (
        <ScrollContent onRefresh={refresh}>
          <ListGroup>{activeTypes.map(renderRow)}</ListGroup>
          <AppText variant="detail" color="textTertiary">
            {isOwner
              ? 'The built-in numbers are starting values. Set them to what the maker of your traps advises.'
              : 'Only the owner can change trap types.'}
          </AppText>
          {archivedTypes.length > 0 && (
            <>
              <SectionLabel title="Archived" />
              <ListGroup>{archivedTypes.map(renderRow)}</ListGroup>
            </>
          )}
        </ScrollContent>
      ) : (
        <PendingContent subject="trap types" error={error} onRetry={refresh} />
      )}
    </Screen>
  );
}
