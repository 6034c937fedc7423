import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@forepeak/domain/counts';
import { type RequisitionStatus, STATUS_LABELS } from '@forepeak/domain/requisition/deliveries';
import { DEPARTMENT_LABELS, isUrgent, PRIORITY_LABELS } from '@forepeak/domain/requisition/schema';
import type { RequisitionSummary } from '@forepeak/domain/requisition/summary';

import { AppText } from '@app/components/AppText/AppText';
import { Badge, type BadgeProps } from '@app/components/Badge/Badge';
import { IconButton } from '@app/components/IconButton/IconButton';
import { IconTile } from '@app/components/IconTile/IconTile';
import { RowFrame } from '@app/components/RowFrame/RowFrame';
import { formatDateTime, joinDetails, joinLabelParts } from '@app/text/format';
import { getRequisitionName } from '@app/text/requisitionName';

import { DEPARTMENT_TILES } from '../departments';

const STATUS_TONES: Record<RequisitionStatus, BadgeProps['tone']> = {
  draft: 'neutral',
  exported: 'primary',
  partlyReceived: 'warning',
  received: 'success',
};

function listBadges({
  status,
  header: { priority },
  isChangedSinceExport,
  originalId,
}: RequisitionSummary): BadgeProps[] {
  const badges: BadgeProps[] = [{ label: STATUS_LABELS[status], tone: STATUS_TONES[status] }];
  if (isUrgent(priority)) badges.push({ label: PRIORITY_LABELS[priority], tone: 'danger' });
  if (isChangedSinceExport) badges.push({ label: 'Changed since export', tone: 'warning' });
  if (originalId !== null) badges.push({ label: 'Restored copy', tone: 'neutral' });
  return badges;
}

interface RequisitionRowProps {
  requisition: RequisitionSummary;
  onOpen?: () => void;
  onShowMenu?: () => void;
}

export function RequisitionRow({
  requisition,
  onOpen,
  onShowMenu,
}: RequisitionRowProps): ReactNode {
  const { header, lineCount, updatedAt, exportedAt } = requisition;
  const title = header.reference || 'Untitled';
  const summary = joinDetails([
    header.vesselName,
    DEPARTMENT_LABELS[header.department],
    formatCount(lineCount, 'line'),
  ]);
  const time = exportedAt
    ? `Exported ${formatDateTime(exportedAt)}`
    : `Changed ${formatDateTime(updatedAt)}`;
  const badges = listBadges(requisition);

  return (
    <RowFrame
      aria-label={joinLabelParts([title, summary, time, ...badges.map(badge => badge.label)])}
      leading={<IconTile {...DEPARTMENT_TILES[header.department]} />}
      trailingButton={
        onShowMenu && (
          <IconButton
            icon="dots-horizontal"
            label={`Actions for ${getRequisitionName(header)}`}
            onPress={onShowMenu}
          />
        )
      }
      onPress={onOpen}
    >
      <AppText variant="strong">{title}</AppText>
      <AppText variant="subhead">{summary}</AppText>
      <AppText variant="footnote" color="secondaryText">
        {time}
      </AppText>
      <View style={styles.badges}>
        {badges.map(badge => (
          <Badge key={badge.label} {...badge} />
        ))}
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 2 },
});
