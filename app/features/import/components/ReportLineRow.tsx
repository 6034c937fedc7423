import type { ReactNode } from 'react';

import type { CheckedLine } from '@forepeak/domain/check/types';

import { AppText } from '@app/components/AppText/AppText';
import { Badge } from '@app/components/Badge/Badge';
import { Icon } from '@app/components/Icon/Icon';
import { RowFrame } from '@app/components/RowFrame/RowFrame';
import { useServices } from '@app/services/ServicesContext';
import { useAppSelector } from '@app/store/hooks';
import { joinLabelParts } from '@app/text/format';

import type { LineCommands } from '../hooks/useLineCommands';
import { describeLineCode, describeLineName, describeLineQuantity } from '../messages';
import { getLineTone } from '../reportGroups';
import { selectIsLineChanged, selectLineLocation } from '../selectors';
import { BestSuggestion } from './BestSuggestion';
import { LineSummary } from './LineSummary';

interface ReportLineRowProps {
  line: CheckedLine;
  commands: LineCommands;
}

export function ReportLineRow({ line, commands }: ReportLineRowProps): ReactNode {
  const { decimalSeparator } = useServices().config;
  const location = useAppSelector(state => selectLineLocation(state, line));
  const isChanged = useAppSelector(state => selectIsLineChanged(state, line));
  const name = describeLineName(line);
  const catalogueName = line.item && line.item.name !== name ? `Catalogue: ${line.item.name}` : '';

  return (
    <>
      <RowFrame
        aria-label={joinLabelParts([
          location,
          name,
          catalogueName,
          describeLineCode(line),
          describeLineQuantity(line, decimalSeparator),
          isChanged && 'Changed',
          line.reason,
        ])}
        trailing={<Icon name="chevron-right" size={22} />}
        onPress={() => commands.openLine(line)}
      >
        <LineSummary line={line} subtitle={catalogueName} />
        {line.reason !== '' && (
          <AppText variant="subhead" color={getLineTone(line)}>
            {line.reason}
          </AppText>
        )}
        {isChanged && <Badge tone="primary" label="Changed" />}
      </RowFrame>
      {line.item === null && (
        <BestSuggestion
          description={line.description}
          onSelect={item => commands.chooseFix(line, { item })}
        />
      )}
    </>
  );
}
