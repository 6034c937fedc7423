import { useNavigation } from '@react-navigation/native';

import {
  fixLines,
  omitLines,
  previewFix,
  restoreLines,
} from '@forepeak/domain/check/reportChanges';
import type { CheckedLine, CheckReport, LineFix } from '@forepeak/domain/check/types';
import { formatCount } from '@forepeak/domain/counts';

import { useSnackbar } from '@app/components/Snackbar/Snackbar';
import { useTapGuard } from '@app/hooks/useTapGuard';
import type { RootNavigation } from '@app/navigation/types';
import { useServices } from '@app/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';

import { describeLineQuantity } from '../messages';
import type { BulkFix } from '../reportGroups';
import { selectReport } from '../selectors';
import { setReport } from '../slice';

export interface LineCommands {
  openLine: (line: CheckedLine) => void;
  /**
   * Changes the report if `fix` makes the line importable. Otherwise the line's screen asks the next
   * question about the fixed line, and its Cancel discards `fix`.
   */
  saveFix: (line: CheckedLine, fix: LineFix) => void;
  /** `saveFix` for a row that is tapped. Another row takes its position, so a second tap is ignored. */
  chooseFix: (line: CheckedLine, fix: LineFix) => void;
  applyBulkFix: (bulkFix: BulkFix) => void;
  omitLine: (line: CheckedLine) => void;
  /** Puts back a line that was left out, or reverts a line to an earlier version. */
  restoreLine: (line: CheckedLine) => void;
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
  const report = useAppSelector(selectReport);

  function openLine(line: CheckedLine): void {
    showSnackbar(null);
    navigation.navigate('ImportLine', { line }, { pop: true });
  }

  function changeReport(changedReport: CheckReport, text: string): void {
    dispatch(setReport(changedReport));
    showSnackbar({ text, action: { label: 'Undo', onPress: () => dispatch(setReport(report)) } });
    onClose?.();
    navigation.popTo('ImportReport');
  }

  function saveFix(line: CheckedLine, fix: LineFix): void {
    const fixedLine = previewFix(report, line, fix);
    if (!fixedLine.isImportable) {
      openLine(fixedLine);
      return;
    }
    const quantityText = describeLineQuantity(fixedLine, decimalSeparator);
    const itemText = fixedLine.item ? `of ${fixedLine.item.code}` : 'without a code';
    changeReport(
      restoreLines(report, [fixedLine]),
      `Row ${line.rowNumber}: ${quantityText} ${itemText}`,
    );
  }

  function applyBulkFix({ changes, resultText }: BulkFix): void {
    changeReport(fixLines(report, changes), `${formatCount(changes.length, 'line')} ${resultText}`);
  }

  function omitLine(line: CheckedLine): void {
    changeReport(omitLines(report, [line]), `Row ${line.rowNumber} left out`);
  }

  function restoreLine(line: CheckedLine): void {
    changeReport(restoreLines(report, [line]), `Row ${line.rowNumber} put back`);
  }

  return {
    openLine: line => guardTap(() => openLine(line)),
    saveFix: (line, fix) => guardTap(() => saveFix(line, fix)),
    chooseFix: (line, fix) => guardTap(() => saveFix(line, fix), 'row'),
    applyBulkFix: bulkFix => guardTap(() => applyBulkFix(bulkFix), 'row'),
    omitLine: line => guardTap(() => omitLine(line), 'row'),
    restoreLine: line => guardTap(() => restoreLine(line), 'row'),
  };
}
