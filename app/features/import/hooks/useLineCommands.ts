import { useNavigation } from '@react-navigation/native';

import type { CheckedLine, LineFix } from '@forepeak/domain/check/types';
import { formatCount } from '@forepeak/domain/counts';

import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { useTapGuard } from '@app/hooks/useTapGuard';
import type { RootNavigation } from '@app/navigation/types';
import { useServices } from '@app/services/ServicesContext';
import { useAppDispatch } from '@app/store/hooks';

import { describeLineQuantity } from '../messages';
import { keepLinesWithoutCode, omitReportLine, restoreReportLines } from '../slice';
import { applyLineFix } from '../thunks';

export interface LineCommands {
  openLine: (line: CheckedLine) => void;
  /** Returns to the report if the line is now importable, and otherwise shows its next finding. */
  saveFix: (line: CheckedLine, fix: LineFix) => void;
  /** `saveFix` for a row that is tapped. Another row takes its position, so a second tap is ignored. */
  chooseFix: (line: CheckedLine, fix: LineFix) => void;
  keepWithoutCode: (lines: CheckedLine[]) => void;
  omitLine: (line: CheckedLine) => void;
  restoreLine: (earlierLine: CheckedLine) => void;
}

/**
 * Call it once in a screen, so that all its rows share the double-tap guard. `onClose` runs just
 * before a command returns to the report.
 */
export function useLineCommands(onClose?: () => void): LineCommands {
  const dispatch = useAppDispatch();
  const navigation = useNavigation<RootNavigation>();
  const showSnackbar = useSnackbar();
  const { guardTap } = useTapGuard();
  const { decimalSeparator } = useServices().config;

  function openLine(line: CheckedLine): void {
    showSnackbar(null);
    navigation.navigate('ImportLine', { lineId: line.id }, { pop: true });
  }

  function returnToReport(text: string, earlierLines: CheckedLine[]): void {
    const action = { label: 'Undo', onPress: () => dispatch(restoreReportLines(earlierLines)) };
    showSnackbar({ text, action });
    onClose?.();
    navigation.popTo('ImportReport');
  }

  function saveFix(line: CheckedLine, fix: LineFix): void {
    const fixedLine = dispatch(applyLineFix(line.id, fix));
    if (!fixedLine.isImportable) {
      openLine(line);
      return;
    }
    const quantityText = describeLineQuantity(fixedLine, decimalSeparator);
    const itemText = fixedLine.item ? `of ${fixedLine.item.code}` : 'without a code';
    returnToReport(`Row ${line.rowNumber}: ${quantityText} ${itemText}`, [line]);
  }

  function keepWithoutCode(lines: CheckedLine[]): void {
    dispatch(keepLinesWithoutCode(lines));
    returnToReport(`${formatCount(lines.length, 'line')} kept without a code`, lines);
  }

  function omitLine(line: CheckedLine): void {
    dispatch(omitReportLine(line));
    returnToReport(`Row ${line.rowNumber} left out`, [line]);
  }

  function restoreLine(earlierLine: CheckedLine): void {
    dispatch(restoreReportLines([earlierLine]));
  }

  return {
    openLine,
    saveFix: (line, fix) => guardTap(() => saveFix(line, fix)),
    chooseFix: (line, fix) => guardTap(() => saveFix(line, fix), 'row'),
    keepWithoutCode: lines => guardTap(() => keepWithoutCode(lines), 'row'),
    omitLine: line => guardTap(() => omitLine(line), 'row'),
    restoreLine: line => guardTap(() => restoreLine(line), 'row'),
  };
}
