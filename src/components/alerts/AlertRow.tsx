import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { showFailure } from '../../actions/feedback';
import { isConnectionError } from '../../api/ApiRequestError';
import type { Alert } from '../../api/schema.generated';
import { useAsyncAction } from '../../hooks/core/useAsyncAction';
import { useSearchContext } from '../../hooks/search/useSearchFilters';
import { formatAlertScope, formatAlertTitle } from '../../lib/alerts/describeAlert';
import { updateAlert } from '../../sync/alerts';
import { IconTile } from '../ui/IconTile';
import { RowText } from '../ui/RowText';
import { Switch } from '../ui/Switch';
import { Touchable } from '../ui/Touchable';

export function AlertRow({ alert, onEdit }: { alert: Alert; onEdit: () => void }): ReactElement {
  const { id, sport, homeLat, homeLon, filter } = alert;
  const { home, unitSystem } = useSearchContext();
  const { run: setActive, isPending } = useAsyncAction('switchAlert', async (active: boolean) => {
    await updateAlert(id, { sport, homeLat, homeLon, filter, active }).catch((error: unknown) => {
      showFailure(isConnectionError(error) ? 'Changing an alert needs a connection' : 'We couldn’t change that alert');
      throw error;
    });
  });
  const isActive = isPending ? !alert.active : alert.active;
  const title = formatAlertTitle(alert);
  const scope = formatAlertScope(alert, home, unitSystem);

  return (
    <XStack paddingRight="gutter" gap="md" alignItems="center" borderTopWidth={1} borderColor="divider">
      <Touchable aria-label={`Edit ${title}, ${scope}`} onPress={() => onEdit()} style={{ flex: 1 }}>
        <XStack paddingLeft="gutter" paddingVertical="md" gap="md" alignItems="center">
          <IconTile icon={isActive ? 'bell' : 'bell-off'} tone={isActive ? 'accent' : 'neutral'} />
          <RowText
            title={title}
            titleColor={isActive ? 'text' : 'text-secondary'}
            caption={isActive ? scope : `Off · ${scope}`}
          />
        </XStack>
      </Touchable>
      <Switch label={title} isOn={isActive} onChange={setActive} />
    </XStack>
  );
}
