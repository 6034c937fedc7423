import { type ReactNode, useMemo, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useForm, useFormState } from 'react-hook-form';

import { listAnswers } from '@forepeak/domain/check/lineAnswers';
import { previewFix } from '@forepeak/domain/check/reportChanges';
import type { LineFix, LineStatus } from '@forepeak/domain/check/types';

import { Button } from '@app/components/Button/Button';
import { GroupHeader } from '@app/components/ListGroup/GroupHeader';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { CommandRow } from '@app/components/ListRow/CommandRow';
import { useDiscardGuard } from '@app/components/ModalForm/useDiscardGuard';
import { Screen } from '@app/components/Screen/Screen';
import { ScreenScrollView } from '@app/components/Screen/ScreenScrollView';
import { useCloseScreen } from '@app/components/Screen/useCloseScreen';
import { NonCatalogueFields, QuantityField } from '@app/features/cart/components/LineFields';
import { describeLineDetails } from '@app/features/cart/messages';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useQuantityFormatter } from '@app/hooks/useQuantityFormatter';
import type { RootScreenProps } from '@app/navigation/types';
import { useServices } from '@app/services/ServicesContext';
import { useAppSelector } from '@app/store/hooks';

import { MatchStatus } from '../components/MatchStatus';
import { ReportLineRow } from '../components/ReportLineRow';
import { formatFixValues, parseFixValues } from '../fixForm';
import { useLineCommands } from '../hooks/useLineCommands';
import { useLineMatches } from '../hooks/useLineMatches';
import { selectIsLineChanged, selectOriginalLine, selectReport } from '../selectors';

/** The item is settled before its quantity. */
const ITEM_QUESTION_STATUSES: LineStatus[] = ['unknownCode', 'descriptionMismatch', 'itemWarning'];

/**
 * Offers the fixes for a line's current finding. Until the line is importable, they change only the
 * copy in the route's parameters.
 */
export function ImportLineScreen({ navigation, route }: RootScreenProps<'ImportLine'>): ReactNode {
  const { line } = route.params;
  const [initialLine] = useState(line);
  const closeScreen = useCloseScreen();
  const formatWithUnit = useQuantityFormatter();
  const { decimalSeparator } = useServices().config;
  const report = useAppSelector(selectReport);
  const originalLine = useAppSelector(state => selectOriginalLine(state, line));
  const isChanged = useAppSelector(state => selectIsLineChanged(state, line));
  const { matches, ...matchStatus } = useLineMatches(useMemo(() => [line], [line]));
  const hasQuantityField = !ITEM_QUESTION_STATUSES.includes(line.status);
  useAnnouncement(line.reason);

  const { control, getValues, handleSubmit } = useForm({
    values: formatFixValues(line, decimalSeparator),
    mode: 'onTouched',
  });
  const { isDirty } = useFormState({ control });
  const releaseGuard = useDiscardGuard(useIsFocused() && (isDirty || line !== initialLine));
  const { saveFix, chooseFix, omitLine, restoreLine } = useLineCommands(releaseGuard);

  function getTypedFix(): LineFix {
    return isDirty ? parseFixValues(line, getValues(), decimalSeparator) : {};
  }

  /** Keeps what the user has typed. An item's conversion is dropped then, as it is of the earlier quantity. */
  function chooseAnswer(fix: LineFix): void {
    chooseFix(line, { ...getTypedFix(), ...(isDirty && fix.item ? { item: fix.item } : fix) });
  }

  function openSearch(): void {
    navigation.navigate('ImportItemSearch', { line: previewFix(report, line, getTypedFix()) });
  }

  function saveForm(): void {
    if (isDirty) saveFix(line, getTypedFix());
    else closeScreen();
  }

  return (
    <Screen
      isModal
      title={`Row ${line.rowNumber}`}
      footer={hasQuantityField && <Button label="Save" onPress={handleSubmit(saveForm)} />}
    >
      {/* A new finding starts at the top, where its reason is. */}
      <ScreenScrollView key={line.reason}>
        <ListGroup footer={describeLineDetails(line, stock => formatWithUnit(stock, line.unit))}>
          <ReportLineRow line={line} answers={listAnswers(line, matches)} onAnswer={chooseAnswer} />
          <CommandRow icon="magnify" title="Search or type a code" onPress={openSearch} />
        </ListGroup>
        <MatchStatus {...matchStatus} />
        {line.status === 'noCode' && (
          <>
            <GroupHeader title="Or keep as non-catalogue item" />
            <NonCatalogueFields control={control} />
          </>
        )}
        {hasQuantityField && <QuantityField control={control} allowsZero={false} />}
        <ListGroup>
          {line.status !== 'noCode' && (
            <CommandRow
              icon="playlist-plus"
              title="Keep as non-catalogue item"
              onPress={() => chooseAnswer({ item: null })}
            />
          )}
          {isChanged && (
            <CommandRow
              icon="undo"
              title="Undo my changes"
              onPress={() => restoreLine(originalLine)}
            />
          )}
          <CommandRow
            icon="minus-circle-outline"
            tone="danger"
            title="Do not import"
            onPress={() => omitLine(line)}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
