import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@forepeak/domain/counts';
import { type Department, DEPARTMENT_LABELS } from '@forepeak/domain/requisition/schema';
import type { RequisitionSummary } from '@forepeak/domain/requisition/summary';

import { AppText } from '@app/components/AppText/AppText';
import { Badge } from '@app/components/Badge/Badge';
import { IconButton } from '@app/components/IconButton/IconButton';
import { IconTile, type IconTileProps } from '@app/components/IconTile/IconTile';
import { RowFrame } from '@app/components/RowFrame/RowFrame';
import { formatDateTime, joinDetails, joinLabelParts } from '@app/text/format';
import { getRequisitionName } from '@app/text/requisitionName';

const DEPARTMENT_TILES: Record<Department, IconTileProps> = {
  deck: { icon: 'anchor', color: 'navy' },
  engine: { icon: 'engine', color: 'orange' },
  galley: { icon: 'silverware-fork-knife', color: 'green' },
  cabin: { icon: 'bed', color: 'indigo' },
  other: { icon: 'clipboard-text', color: 'gray' },
};

interface RequisitionRowProps {
  requisition: RequisitionSummary;
  onOpen: () => void;
  onShowMenu: () => void;
}

export function RequisitionRow({
  requisition,
  onOpen,
  onShowMenu,
}: RequisitionRowProps): ReactNode {
  const { header, lineCount, updatedAt, exportedAt, isChangedSinceExport } = requisition;
  const title = header.reference || 'Untitled';
  const summary = joinDetails([
    header.vesselName,
    DEPARTMENT_LABELS[header.department],
    formatCount(lineCount, 'line'),
  ]);
  const times = [
    `Changed ${formatDateTime(updatedAt)}`,
    exportedAt ? `Exported ${formatDateTime(exportedAt)}` : 'Not exported',
  ];
  const warning = isChangedSinceExport && 'Changed since export';

  return (
    <RowFrame
      aria-label={joinLabelParts([title, summary, ...times, warning])}
      leading={<IconTile {...DEPARTMENT_TILES[header.department]} />}
      trailingButton={
        <IconButton
          icon="dots-horizontal"
          label={`Actions for ${getRequisitionName(header)}`}
          onPress={onShowMenu}
        />
      }
      onPress={onOpen}
    >
      <AppText variant="strong">{title}</AppText>
      <AppText variant="subhead">{summary}</AppText>
      <AppText variant="footnote" color="secondaryText">
        {times.join('\n')}
      </AppText>
      {warning && (
        <View style={styles.warning}>
          <Badge tone="warning" label={warning} />
        </View>
      )}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  warning: { marginTop: 2 },
});
