import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useDisputes } from '../../hooks/disputes/useDisputes';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { summarizeDisputes } from './disputeStatuses';

export function DisputesRow(): ReactElement {
  const disputes = useDisputes();
  return (
    <ListRow
      title="Disputes"
      caption={summarizeDisputes(disputes) || 'Question a prediction, a number or a race'}
      leading={<IconTile icon="message-square" />}
      actionIcon="chevron-right"
      onPress={() => router.navigate('/disputes')}
    />
  );
}
