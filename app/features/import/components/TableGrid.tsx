import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  COLUMN_FIELDS,
  type ColumnPreview,
  type TablePreview,
} from '@forepeak/domain/check/columnChoice';

import { AppText } from '@app/components/AppText/AppText';
import { joinDetails, joinLabelParts } from '@app/text/format';
import { useThemeColors } from '@app/theme/colors';

import { COLUMN_FIELD_LABELS } from '../messages';

function GridColumn({
  column,
  label,
  hasHeading,
}: {
  column: ColumnPreview;
  label?: string;
  hasHeading: boolean;
}): ReactNode {
  const colors = useThemeColors();
  const texts = hasHeading ? [column.heading, ...column.texts] : column.texts;
  return (
    <View
      accessible
      aria-label={joinLabelParts([`Column ${column.letters}`, label, ...texts])}
      style={[styles.column, label !== undefined && { backgroundColor: colors.primaryContainer }]}
    >
      <AppText variant="label" color={label ? 'primary' : 'secondaryText'} numberOfLines={1}>
        {joinDetails([column.letters, label])}
      </AppText>
      {texts.map((text, index) => (
        <AppText
          key={index}
          variant={hasHeading && index === 0 ? 'code' : 'subhead'}
          numberOfLines={1}
          style={styles.cell}
        >
          {text || ' '}
        </AppText>
      ))}
    </View>
  );
}

/** A table's first rows, with the chosen columns marked. */
export function TableGrid({
  columns,
  choice,
}: Pick<TablePreview, 'columns' | 'choice'>): ReactNode {
  const colors = useThemeColors();
  const hasHeading = columns.some(column => column.heading !== '');
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      style={[styles.grid, { borderColor: colors.separator }]}
      contentContainerStyle={styles.columns}
    >
      {columns.map(column => {
        const field = COLUMN_FIELDS.find(candidate => choice[candidate] === column.index);
        return (
          <GridColumn
            key={column.index}
            column={column}
            label={field && COLUMN_FIELD_LABELS[field]}
            hasHeading={hasHeading}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grid: { borderBottomWidth: StyleSheet.hairlineWidth },
  columns: { gap: 3, padding: 8 },
  column: { maxWidth: 190, padding: 8, borderRadius: 8 },
  // One height for every script keeps the rows aligned across the columns.
  cell: { lineHeight: 24 },
});
