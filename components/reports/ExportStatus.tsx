import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, Button, Notice, useAnnouncement } from '@/components/ui';
import { usePalette } from '@/contexts/ThemeContext';
import type { ExportProgress } from '@/services/export/exportContext';
import { spacing, TOUCH_TARGET_SIZE } from '@/theme';
import { ApiError } from '@/types/errors';
import { describeError } from '@/utils/describeError';
import { formatNumber } from '@/utils/formatText';

interface ExportProgressRowProps {
  progress: ExportProgress;
  onCancel: () => void;
}

const FILE_ERROR_TEXT =
  'The file could not be made or shared. Check the free space on this phone and try again.';

function describeProgress(progress: ExportProgress): string {
  switch (progress.step) {
    case 'preparing':
      return 'Collecting the data…';
    case 'loading':
      return `${formatNumber(progress.rowCount)} entries collected…`;
    case 'downloading':
      return `${formatNumber(Math.ceil(progress.byteCount / 1000))} kB downloaded…`;
    case 'printing':
      return 'Laying out the pages…';
    case 'sharing':
      return 'Ready to share';
  }
}

export function ExportProgressRow({
  progress,
  onCancel,
}: ExportProgressRowProps) {
  const palette = usePalette();
  useAnnouncement('Export started');
  return (
    <View style={styles.row}>
      <ActivityIndicator
        accessibilityLabel="Exporting"
        color={palette.primary}
      />
      <AppText variant="bodyStrong" style={styles.text}>
        {describeProgress(progress)}
      </AppText>
      <Button variant="secondary" label="Cancel" onPress={onCancel} />
    </View>
  );
}

export function ExportErrorNotice({ error }: { error: unknown }) {
  return (
    <Notice
      tone="danger"
      title="Nothing was exported"
      message={
        error instanceof ApiError ? describeError(error) : FILE_ERROR_TEXT
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET_SIZE,
  },
  text: { flexGrow: 1, flexBasis: 110 },
});
