import type { ReactNode } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useForm, useFormState } from 'react-hook-form';

import { listAnswers } from '@forepeak/domain/check/lineAnswers';
import type { LineFix } from '@forepeak/domain/check/types';

import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { GroupHeader } from '@app/components/ListGroup/GroupHeader';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { CommandRow } from '@app/components/ListRow/CommandRow';
import { ListRow } from '@app/components/ListRow/ListRow';
import { useDiscardGuard } from '@app/components/ModalForm/useDiscardGuard';
import { Screen } from '@app/components/Screen/Screen';
import { ScreenScrollView } from '@app/components/Screen/ScreenScrollView';
import { useCloseScreen } from '@app/components/Screen/useCloseScreen';
import { NonCatalogueFields, QuantityField } from '@app/features/cart/components/LineFields';
import type { RootScreenProps } from '@app/navigation/types';
import { useServices } from '@app/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@app/store/hooks';
import { joinDetails } from '@app/text/format';

import { OriginalLineGroup } from '../components/OriginalLineGroup';
import { SuggestionGroup } from '../components/SuggestionGroup';
import { formatFixValues, parseFixValues } from '../fixForm';
import { useLineCommands } from '../hooks/useLineCommands';
import { getLineTone } from '../reportGroups';
import { selectIsLineChanged, selectOriginalLine, selectReportLine } from '../selectors';
import { applyLineFix } from '../thunks';

/** Offers the fixes for a line's current finding. It stays open until the line is importable. */
export function ImportLineScreen({ navigation, route }: RootScreenProps<'ImportLine'>): ReactNode {
  const { lineId } = route.params;
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const { decimalSeparator } = useServices().config;
  const line = useAppSelector(state => selectReportLine(state, lineId));
  const originalLine = useAppSelector(state => selectOriginalLine(state, lineId));
  const isChanged = useAppSelector(state => selectIsLineChanged(state, line));
  const { item, status } = line;

  const { control, getValues, handleSubmit, reset } = useForm({
    values: formatFixValues(line, decimalSeparator),
    mode: 'onTouched',
  });
  const { isDirty } = useFormState({ control });
  const releaseGuard = useDiscardGuard(useIsFocused() && isDirty);
  const { saveFix, chooseFix, omitLine, restoreLine } = useLineCommands(releaseGuard);

  /** Every other fix includes this one, so that what the user has typed is kept. */
  function getTypedFix(): LineFix {
    return isDirty ? parseFixValues(line, getValues(), decimalSeparator) : {};
  }

  function chooseItem(chosenItem: LineFix['item']): void {
    chooseFix(line, { ...getTypedFix(), item: chosenItem });
  }

  function openSearch(): void {
    if (isDirty) dispatch(applyLineFix(lineId, getTypedFix()));
    navigation.navigate('ImportItemSearch', { lineId });
  }

  function undoChanges(): void {
    reset();
    restoreLine(originalLine);
  }

  function saveForm(): void {
    if (isDirty) saveFix(line, getTypedFix());
    else closeScreen();
  }

  return (
    <Screen
      isModal
      title={`Row ${line.rowNumber}`}
      footer={status !== 'unknownCode' && <Button label="Save" onPress={handleSubmit(saveForm)} />}
    >
      {/* A new finding starts at the top, where its reason is. */}
      <ScreenScrollView key={line.reason}>
        {line.reason !== '' && <Banner tone={getLineTone(line)} title={line.reason} />}
        <OriginalLineGroup line={originalLine} />
        {item ? (
          <ListGroup title="In the catalogue">
            <ListRow title={item.name} subtitle={joinDetails([item.code, item.unit])} />
          </ListGroup>
        ) : (
          <SuggestionGroup
            description={line.description}
            onSelect={chooseItem}
            onSearch={openSearch}
          />
        )}
        {status === 'noCode' && (
          <>
            <GroupHeader title="Or keep as non-catalogue item" />
            <NonCatalogueFields control={control} />
          </>
        )}
        {status !== 'unknownCode' && <QuantityField control={control} allowsZero={false} />}
        <ListGroup>
          {listAnswers(line).map(({ title, detail, fix }) => (
            <CommandRow
              key={title}
              icon="swap-horizontal"
              title={title}
              subtitle={detail}
              onPress={() => chooseFix(line, fix)}
            />
          ))}
          {item && <CommandRow icon="magnify" title="Search or type a code" onPress={openSearch} />}
          {status !== 'noCode' && (
            <CommandRow
              icon="playlist-plus"
              title="Keep as non-catalogue item"
              onPress={() => chooseItem(null)}
            />
          )}
          {isChanged && <CommandRow icon="undo" title="Undo my changes" onPress={undoChanges} />}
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
