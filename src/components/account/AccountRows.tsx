import type { ReactElement } from 'react';

import { BackupRow } from './BackupRow';
import { DeleteAccountRow } from './DeleteAccountRow';
import { ExportRows } from './ExportRows';

export function AccountRows(): ReactElement {
  return (
    <>
      <BackupRow />
      <ExportRows />
      <DeleteAccountRow />
    </>
  );
}
