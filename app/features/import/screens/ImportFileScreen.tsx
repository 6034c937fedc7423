import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { EmptyState } from '@app/components/EmptyState/EmptyState';
import { IconTile } from '@app/components/IconTile/IconTile';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { Screen } from '@app/components/Screen/Screen';
import { ScreenScrollView } from '@app/components/Screen/ScreenScrollView';
import type { RootScreenProps } from '@app/navigation/types';
import { useServices } from '@app/services/ServicesContext';
import type { PickedDocument } from '@app/services/types';
import { createCachedDocument } from '@app/transfer/files';

import { useSourceCheck } from '../hooks/useSourceCheck';
import { type EncodingQuestion, type OpenedSource, openPickedDocument } from '../readSource';

export function ImportFileScreen({ route }: RootScreenProps<'ImportFile'>): ReactNode {
  const { documentPicker, fileSystem } = useServices();
  const { isChecking, errorMessage, checkSource } = useSourceCheck();
  // It stays after an answer, so that Back from the report offers the other encodings again.
  const [question, setQuestion] = useState<EncodingQuestion | null>(null);

  async function openDocument(pickedDocument: PickedDocument | null): Promise<OpenedSource | null> {
    if (!pickedDocument) return null;
    setQuestion(null);
    const result = await openPickedDocument(pickedDocument, fileSystem);
    if (!('previews' in result)) return result;
    setQuestion(result);
    return null;
  }

  const routeFile = route.params?.file;
  const checkDocument = useEffectEvent((pickedDocument: PickedDocument) =>
    checkSource(() => openDocument(pickedDocument)),
  );
  useEffect(() => {
    if (routeFile) checkDocument(createCachedDocument(routeFile));
  }, [routeFile]);

  const footer = (
    <Button
      icon="folder-open-outline"
      variant={question ? 'tonal' : 'filled'}
      label={isChecking ? 'Checking…' : 'Choose file'}
      isLoading={isChecking}
      onPress={() => checkSource(async () => openDocument(await documentPicker.pickDocument()))}
    />
  );

  return (
    <Screen title="Import or check" footer={footer}>
      {/* The key scrolls back to the top, where the error is. */}
      <ScreenScrollView key={errorMessage}>
        {errorMessage !== null && (
          <Banner tone="danger" title="This file could not be read" message={errorMessage} />
        )}
        {errorMessage === null && !question && (
          <EmptyState
            icon="file-search-outline"
            title="Check every code and unit"
            message="You see the result first. Nothing changes until you import it."
          />
        )}
        {question ? (
          <ListGroup
            hasLargeTitle
            title="Which text reads correctly?"
            subtitle="The file does not say which alphabet it uses. If several look right, choose the sender’s language."
          >
            {question.previews.map(({ encoding, title, lines }) => (
              <ListRow
                key={encoding}
                hasChevron
                title={title}
                subtitle={lines.join('\n')}
                onPress={() => checkSource(async () => question.openSource(encoding))}
              />
            ))}
          </ListGroup>
        ) : (
          <ListGroup title="Files you can choose">
            <ListRow
              leading={<IconTile icon="file-table" color="green" />}
              title="A spreadsheet or text file"
              subtitle="Excel (.xlsx, .xlsm, .xls), OpenDocument (.ods), CSV or a typed list, in any layout"
            />
            <ListRow
              leading={<IconTile icon="export-variant" color="navy" />}
              title="A Forepeak export"
              subtitle="From another phone or a backup, with its header and remarks"
            />
          </ListGroup>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
