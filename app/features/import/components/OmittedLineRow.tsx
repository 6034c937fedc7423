import type { ReactNode } from 'react';

import type { CheckedLine } from '@forepeak/domain/check/types';

import { AppText } from '@app/components/AppText/AppText';
import { RowFrame } from '@app/components/RowFrame/RowFrame';

import { describeLineName } from '../messages';
import { LineSummary } from './LineSummary';

interface OmittedLineRowProps {
  line: CheckedLine;
  onRestore: (line: CheckedLine) => void;
}

export function OmittedLineRow({ line, onRestore }: OmittedLineRowProps): ReactNode {
  return (
    <RowFrame
      aria-label={`Put back row ${line.rowNumber}, ${describeLineName(line)}`}
      onPress={() => onRestore(line)}
    >
      <LineSummary line={line} subtitle="" />
      <AppText variant="strong" color="primary">
        Put back
      </AppText>
    </RowFrame>
  );
}
