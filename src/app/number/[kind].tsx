import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NumberHistoryScreen } from '../../components/fitness/history/NumberHistoryScreen';
import { useAthlete } from '../../hooks/account/useAthlete';
import { parseHistorySubject } from '../../lib/fitness/numberHistory';

export default function NumberHistoryRoute(): ReactElement {
  const { kind, sport } = useLocalSearchParams();
  const subject = parseHistorySubject(kind, sport, useAthlete().sport);
  return subject ? <NumberHistoryScreen {...subject} /> : <Redirect href="/profile" />;
}
