import { AppText, Badge, BadgeRow, Card } from '@/components/ui';
import { formatNumber } from '@/utils/formatText';

interface LabelPreviewProps {
  labels: readonly string[];
  isTaken: (label: string) => boolean;
}

const MAX_VISIBLE_LABEL_COUNT = 40;

export function LabelPreview({ labels, isTaken }: LabelPreviewProps) {
  const hiddenCount = labels.length - MAX_VISIBLE_LABEL_COUNT;
  return (
    <Card>
      <AppText variant="rowTitle">
        {labels.length > 1 ? `${labels[0]} to ${labels.at(-1)}` : labels[0]}
      </AppText>
      <BadgeRow>
        {labels
          .slice(0, MAX_VISIBLE_LABEL_COUNT)
          .map(label =>
            isTaken(label) ? (
              <Badge key={label} label={label} tone="danger" icon="close" />
            ) : (
              <Badge key={label} label={label} tone="brand" />
            )
          )}
        {hiddenCount > 0 && (
          <AppText variant="detail" color="textTertiary">
            and {formatNumber(hiddenCount)} more
          </AppText>
        )}
      </BadgeRow>
      <AppText variant="detail" color="textTertiary">
        Give each trap its position and hardware ID afterwards.
      </AppText>
    </Card>
  );
}
