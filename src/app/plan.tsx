import { type ReactElement, useState } from 'react';

import { LockedPlan } from '../components/plan/LockedPlan';
import { PeakPrompt } from '../components/plan/PeakPrompt';
import { PlanNotices } from '../components/plan/PlanNotices';
import { PlanSchedule } from '../components/plan/PlanSchedule';
import { RolePickers } from '../components/plan/RolePickers';
import { RoleSheet } from '../components/plan/RoleSheet';
import { BackBar } from '../components/ui/BackBar';
import { Screen } from '../components/ui/Screen';
import { ScreenHeader } from '../components/ui/ScreenHeader';
import { useTier } from '../hooks/billing/useTier';
import { useToday } from '../hooks/core/useToday';
import { useTrackedRaces } from '../hooks/tracking/useTrackedRaces';
import { formatCountdown } from '../lib/dates/formatDate';
import { buildChosenSchedule, type KeyRole } from '../lib/plan/seasonSchedule';

export default function PlanRoute(): ReactElement {
  const today = useToday();
  const isLocked = useTier() === 'free';
  const schedule = buildChosenSchedule(useTrackedRaces(), today);
  const [editedRole, setEditedRole] = useState<KeyRole>();

  if (isLocked) {
    return (
      <Screen header={<BackBar />}>
        <ScreenHeader overline="Preview" title="Season plan" isBelowBackBar />
        <LockedPlan />
      </Screen>
    );
  }

  const overline = schedule ? `Peak · ${formatCountdown(schedule.peakRace.date, today)}` : 'Build, taper, recover';
  return (
    <Screen header={<BackBar />}>
      <ScreenHeader overline={overline} title="Season plan" isBelowBackBar />
      {schedule && <RolePickers schedule={schedule} onEdit={setEditedRole} />}
      <PlanNotices schedule={schedule} onEdit={setEditedRole} />
      {schedule ? <PlanSchedule schedule={schedule} /> : <PeakPrompt />}
      <RoleSheet role={editedRole} onClose={() => setEditedRole(undefined)} />
    </Screen>
  );
}
