import { StyleSheet, View } from 'react-native';

import {
  AppText,
  Button,
  GroupedItem,
  ListRow,
  ProgressBar,
  type IconName,
} from '@/components/ui';
import { spacing } from '@/theme';

export interface SetupStep {
  title: string;
  description: string;
  icon: IconName;
  isDone: boolean;
  /** Absent while an earlier step has to come first. */
  onPress?: () => void;
}

interface SetupChecklistProps {
  steps: readonly SetupStep[];
  onDismiss: () => void;
}

export function SetupChecklist({ steps, onDismiss }: SetupChecklistProps) {
  const doneCount = steps.filter(step => step.isDone).length;
  const progressText = `${doneCount} of ${steps.length} steps done`;

  return (
    <View>
      <GroupedItem isFirst isLast={false}>
        <View style={styles.header}>
          <View style={styles.titleLine}>
            <View style={styles.titles}>
              <AppText role="heading" variant="panelTitle">
                Get set up
              </AppText>
              <AppText variant="detail" color="textTertiary">
                {progressText}
              </AppText>
            </View>

            <Button
              variant="text"
              label="Hide"
              accessibilityLabel="Hide the set-up steps"
              onPress={onDismiss}
            />
          </View>
          <ProgressBar
            percent={(100 * doneCount) / steps.length}
            tone="success"
            accessibilityLabel={progressText}
          />
        </View>
      </GroupedItem>
      {steps.map(({ title, description, icon, isDone, onPress }, index) => (
        <GroupedItem
          key={title}
          isFirst={false}
          isLast={index === steps.length - 1}
        >
          {isDone ? (
            <ListRow
              title={title}
              icon="checkmark"
              tone="success"
              value="Done"
            />
          ) : (
            <ListRow
              title={title}
              subtitle={description}
              icon={icon}
              tone={onPress ? 'brand' : 'muted'}
              accessibilityLabel={title}
              onPress={onPress}
            />
          )}
        </GroupedItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, padding: 14 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
