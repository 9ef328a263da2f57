import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { isConnectionError } from '../../api/ApiRequestError';
import type { Alert } from '../../api/schema.generated';
import { showFailure } from '../../hooks/feedback';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSearchContext } from '../../hooks/useSearchFilters';
import { formatAlertScope, formatAlertTitle } from '../../lib/alerts/describeAlert';
import { updateAlert } from '../../sync/alerts';
import { IconTile } from '../ui/IconTile';
import { Switch } from '../ui/Switch';
import { Text } from '../ui/Text';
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
          <YStack flex={1}>
            <Text variant="heading" color={isActive ? 'text' : 'text-secondary'}>
              {title}
            </Text>
            <Text variant="caption" color="text-secondary">
              {isActive ? scope : `Off · ${scope}`}
            </Text>
          </YStack>
        </XStack>
      </Touchable>
      <Switch label={title} isOn={isActive} onChange={setActive} />
    </XStack>
  );
}
