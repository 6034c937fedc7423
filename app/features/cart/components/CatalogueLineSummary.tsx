import { type ReactNode, useMemo } from 'react';
import { useNavigation } from '@react-navigation/native';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { describeItemWarning } from '@forepeak/domain/catalogue/itemWarning';
import type { ItemSummary } from '@forepeak/domain/catalogue/types';
import { getLineWarning } from '@forepeak/domain/requisition/lines';

import { Banner } from '@app/components/Banner/Banner';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { useItemLookup } from '@app/data/catalogue/hooks';
import type { RootNavigation } from '@app/navigation/types';
import { joinDetails } from '@app/text/format';

import type { LineFormValues } from '../lineForm';
import { describeLineWarning } from '../messages';

interface CatalogueLineSummaryProps {
  itemCode: string;
  form: UseFormReturn<LineFormValues>;
}

/** The item of the line being edited, and how it differs from the installed catalogue. */
export function CatalogueLineSummary({ itemCode, form }: CatalogueLineSummaryProps): ReactNode {
  const navigation = useNavigation<RootNavigation>();
  const [nameSnapshot, unitSnapshot] = useWatch({
    control: form.control,
    name: ['nameSnapshot', 'unitSnapshot'],
  });
  const itemLookup = useItemLookup(useMemo(() => [itemCode], [itemCode]));
  const warning = getLineWarning({ itemCode, unitSnapshot }, itemLookup);
  const item = itemLookup.get(itemCode);
  const itemWarningText = describeItemWarning(item);
  const isInCatalogue = warning?.kind !== 'missingItem';

  function openItem(): void {
    const params = { screen: 'ItemDetail', params: { code: itemCode } } as const;
    navigation.navigate('Tabs', { screen: 'CartTab', params }, { pop: true });
  }

  /** Both quantities were counted in the old unit, so the user enters them again. */
  function replaceSnapshots({ name, unit }: ItemSummary): void {
    form.reset(
      {
        ...form.getValues(),
        nameSnapshot: name,
        unitSnapshot: unit,
        quantity: '',
        remainingOnBoard: '',
      },
      { keepDefaultValues: true },
    );
  }

  return (
    <>
      {warning?.kind === 'missingItem' && (
        <Banner
          tone="warning"
          title={describeLineWarning(warning)}
          message="The line is still exported as it is. Search the catalogue for a replacement."
        />
      )}
      {warning?.kind === 'changedUnit' && (
        <Banner
          tone="warning"
          title={describeLineWarning(warning)}
          message={`This line is still in ${unitSnapshot}.`}
          action={{
            label: `Order in ${warning.catalogueItem.unit}`,
            onPress: () => replaceSnapshots(warning.catalogueItem),
          }}
        />
      )}
      {itemWarningText !== '' && <Banner tone="danger" title={itemWarningText} />}
      <ListGroup>
        <ListRow
          title={nameSnapshot}
          subtitle={joinDetails([item?.localName, itemCode, unitSnapshot])}
          hasChevron={isInCatalogue}
          onPress={isInCatalogue ? openItem : undefined}
        />
      </ListGroup>
    </>
  );
}
