import type { ReactElement } from 'react';

import type { PlanBlockKind } from '../../lib/plan/buildSeasonPlan';
import { PLAN_BLOCK_LABELS } from '../../lib/plan/planBlocks';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { ENTRY_APPEARANCE } from './entryAppearance';

const BLOCK_DESCRIPTIONS: [PlanBlockKind, string][] = [
  ['build', 'From today until your taper starts'],
  ['taper', 'The last two weeks, or one before a short run'],
  ['recovery', 'Three days or more, longer after a long race'],
];

export function BlockGuide(): ReactElement {
  return (
    <>
      <SectionHeader title="How the plan works" />
      {BLOCK_DESCRIPTIONS.map(([kind, description]) => (
        <ListRow
          key={kind}
          title={PLAN_BLOCK_LABELS[kind]}
          caption={description}
          leading={<IconTile icon={ENTRY_APPEARANCE[kind].icon} tone={ENTRY_APPEARANCE[kind].tone} />}
        />
      ))}
    </>
  );
}
