import type { ReactNode } from 'react';

import type { LineAnswer } from '@forepeak/domain/check/lineAnswers';
import type { CheckedLine, LineFix } from '@forepeak/domain/check/types';

import { AnswerRow } from '@app/components/AnswerRow/AnswerRow';
import { AppText } from '@app/components/AppText/AppText';
import { Badge } from '@app/components/Badge/Badge';
import { Icon } from '@app/components/Icon/Icon';
import { RowFrame } from '@app/components/RowFrame/RowFrame';
import { useServices } from '@app/services/ServicesContext';
import { useAppSelector } from '@app/store/hooks';
import { joinLabelParts } from '@app/text/format';

import {
  describeLineCode,
  describeLineName,
  describeLineQuantity,
  describeOriginalText,
} from '../messages';
import { getLineTone } from '../reportGroups';
import { selectIsLineChanged, selectLineLocation } from '../selectors';
import { LineSummary } from './LineSummary';

interface ReportLineRowProps {
  line: CheckedLine;
  answers: LineAnswer[];
  onAnswer: (fix: LineFix) => void;
  onPress?: () => void;
}

/** A line, its finding and the likely answers, in the report and on the line's own screen. */
export function ReportLineRow({ line, answers, onAnswer, onPress }: ReportLineRowProps): ReactNode {
  const { decimalSeparator } = useServices().config;
  const location = useAppSelector(state => selectLineLocation(state, line));
  const isChanged = useAppSelector(state => selectIsLineChanged(state, line));
  // The summary already says "No code".
  const reason = line.status === 'noCode' && line.isImportable ? '' : line.reason;
  const rowAnswers = answers.map(({ title, detail, sum, fix }) => ({
    title,
    detail,
    sum,
    onPress: () => onAnswer(fix),
  }));

  return (
    <AnswerRow answers={rowAnswers}>
      <RowFrame
        aria-label={joinLabelParts([
          location,
          describeLineName(line),
          describeLineCode(line),
          describeLineQuantity(line, decimalSeparator),
          isChanged && 'Changed',
          reason,
          `Original: ${describeOriginalText(line)}`,
        ])}
        trailing={onPress && <Icon name="chevron-right" size={22} />}
        onPress={onPress}
      >
        <LineSummary line={line} />
        {reason !== '' && (
          <AppText variant="subhead" color={getLineTone(line)}>
            {reason}
          </AppText>
        )}
        {isChanged && <Badge tone="primary" label="Changed" />}
      </RowFrame>
    </AnswerRow>
  );
}
