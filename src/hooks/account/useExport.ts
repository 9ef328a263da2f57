import { buildCsvFile, buildJsonFile, type EntityType } from '../../lib/export/exportFiles';
import { useServices } from '../../services/ServicesContext';
import { readAccountExport } from '../../store/readAccountExport';
import { type AsyncAction, useAsyncAction } from '../core/useAsyncAction';

/** Offers the JSON file, or the CSV file of one entity type, to the share sheet. */
export function useExport(): AsyncAction<'json' | EntityType> {
  const { fileSharer } = useServices();
  return useAsyncAction('export', async (selection) => {
    const data = readAccountExport();
    await fileSharer.shareFile(selection === 'json' ? buildJsonFile(data) : buildCsvFile(data, selection));
  });
}
