import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';
import { joinParts } from '@/utils/formatText';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface ListRowProps extends PropsWithChildren {
  title: string;
  titleLineCount?: number;
  subtitle?: string | null;
  subtitleLineCount?: number;
  icon?: IconName;
  tone?: Tone;
  /** Takes the position of the icon tile, for an avatar or a checkbox. */
  leading?: ReactNode;
  /** Short text at the end of the row, such as a time or a current setting. */
  value?: string;
  /** Takes the position of the chevron that a pressable row shows. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Needed when badges among the children or in `trailing` carry meaning. */
  accessibilityLabel?: string;
  role?: 'button' | 'link' | 'checkbox' | 'radio' | 'switch';
  isChecked?: boolean;
  disabled?: boolean;
}

/** A row for a `ListGroup`, a `GroupedItem` or a `Card`. Children go under the subtitle. */
export function ListRow({
  title,
  titleLineCount = 2,
  subtitle,
  subtitleLineCount = 2,
  icon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  accessibilityLabel,
  role,
  isChecked,
  disabled,
  children,
}: ListRowProps) {
  const hasChevron =
    onPress && trailing === undefined && isChecked === undefined;
  // Large text needs the width of the icon tile and of the value.
  const isLargeText = useIsLargeText();
  const valueText = value ? (
    <AppText
      variant="detail"
      color="textTertiary"
      style={!isLargeText && styles.value}
    >
      {value}
    </AppText>
  ) : null;
  const content = (
    <>
      {leading ??
        (icon && !isLargeText && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.body}>
        <AppText variant="rowTitle" numberOfLines={titleLineCount}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="detail"
            color="textTertiary"
            numberOfLines={subtitleLineCount}
          >
            {subtitle}
          </AppText>
        ) : null}
        {isLargeText && valueText}
        {children ? <View style={styles.children}>{children}</View> : null}
      </View>
      {!isLargeText && valueText}
      {trailing}
      {hasChevron && (
        <Icon name="chevron-forward" size={18} color="textTertiary" />
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  const label = accessibilityLabel ?? joinParts([title, subtitle, value], ', ');
  return (
    <Touchable
      role={role}
      accessibilityLabel={label}
      accessibilityHint={
        subtitle && !label.includes(subtitle) ? subtitle : undefined
      }
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, gap: 1 },
  children: { marginTop: 6 },
  value: { maxWidth: '40%', textAlign: 'right' },
});
