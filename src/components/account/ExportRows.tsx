import { type ReactElement, useState } from 'react';
import { YStack } from 'tamagui';

import { useExport } from '../../hooks/account/useExport';
import { ENTITY_LABELS, ENTITY_TYPES, listRecords } from '../../lib/export/exportFiles';
import { formatCount } from '../../lib/units/decimal';
import { readAccountExport } from '../../store/readAccountExport';
import { Banner } from '../ui/Banner';
import { BottomSheet } from '../ui/BottomSheet';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SheetContent } from '../ui/SheetContent';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';

export function ExportRows(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { run, isPending, error } = useExport();
  return (
    <>
      <ListRow
        title="Export everything"
        caption="All your data in one JSON file"
        leading={<IconTile icon="download" />}
        trailing={isPending && <Spinner />}
        actionIcon={isPending ? undefined : 'share'}
        onPress={() => run('json')}
      />
      {error && <ExportFailure />}
      <ListRow
        title="Export a spreadsheet"
        caption="Numbers, results and more as CSV"
        leading={<IconTile icon="grid" />}
        actionIcon="chevron-right"
        onPress={() => setIsSheetOpen(true)}
      />
      <BottomSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} label="Export a spreadsheet">
        <SpreadsheetList />
      </BottomSheet>
    </>
  );
}

function ExportFailure(): ReactElement {
  return (
    <YStack paddingHorizontal="gutter" paddingBottom="md">
      <Banner
        icon="alert-circle"
        tone="danger"
        message="We couldn’t create the file. Check that your phone has free space, then try again."
      />
    </YStack>
  );
}

function SpreadsheetList(): ReactElement {
  const [data] = useState(readAccountExport);
  const [lastType, setLastType] = useState<string>();
  const { run, error } = useExport();
  const nonEmptyTypes = ENTITY_TYPES.filter((type) => listRecords(data, type).length > 0);
  return (
    <SheetContent title="Export a spreadsheet" description="One CSV file each, in metric units." isFullWidth>
      {nonEmptyTypes.map((type) => (
        <YStack key={type}>
          <ListRow
            title={ENTITY_LABELS[type]}
            trailing={
              <Text variant="caption" color="text-secondary">
                {formatCount(listRecords(data, type).length, 'row')}
              </Text>
            }
            actionIcon="share"
            onPress={() => {
              setLastType(type);
              run(type);
            }}
          />
          {error && type === lastType && <ExportFailure />}
        </YStack>
      ))}
    </SheetContent>
  );
}
