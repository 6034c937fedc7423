import type { ReactNode } from 'react';

import { Banner } from '@app/components/Banner/Banner';
import { Button } from '@app/components/Button/Button';
import { EmptyState } from '@app/components/EmptyState/EmptyState';
import { IconTile } from '@app/components/IconTile/IconTile';
import { ListGroup } from '@app/components/ListGroup/ListGroup';
import { ListRow } from '@app/components/ListRow/ListRow';
import { Screen } from '@app/components/Screen/Screen';
import { ScreenScrollView } from '@app/components/Screen/ScreenScrollView';
import { useServices } from '@app/services/ServicesContext';

import { type SourceReader, useSourceCheck } from '../hooks/useSourceCheck';
import { readPickedDocument } from '../readSource';

export function ImportFileScreen(): ReactNode {
  const { documentPicker, fileSystem } = useServices();
  const { isChecking, errorMessage, checkSource } = useSourceCheck();

  async function pickAndReadFile(): ReturnType<SourceReader> {
    const pickedDocument = await documentPicker.pickDocument();
    if (!pickedDocument) return null;
    const source = await readPickedDocument(pickedDocument, fileSystem);
    return { fileName: pickedDocument.fileName, source };
  }

  const footer = (
    <Button
      icon="folder-open-outline"
      label={isChecking ? 'Checking…' : 'Choose file'}
      isLoading={isChecking}
      onPress={() => checkSource(pickAndReadFile)}
    />
  );

  return (
    <Screen title="Import or check" footer={footer}>
      {/* The key scrolls back to the top, where the error is. */}
      <ScreenScrollView key={errorMessage}>
        {errorMessage ? (
          <Banner tone="danger" title="This file could not be read" message={errorMessage} />
        ) : (
          <EmptyState
            icon="file-search-outline"
            title="Check every code and unit"
            message="You see the result first. Nothing changes until you import it."
          />
        )}
        <ListGroup title="Files you can choose">
          <ListRow
            leading={<IconTile icon="file-table" color="green" />}
            title="Excel (.xlsx) or CSV"
            subtitle="Any form with headings such as IMPA, Description, Unit and Qty"
          />
          <ListRow
            leading={<IconTile icon="export-variant" color="navy" />}
            title="A Forepeak export"
            subtitle="From another phone or a backup, with its header and remarks"
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
