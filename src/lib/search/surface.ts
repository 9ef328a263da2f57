import type { Surface, SurfaceKind } from '../../api/schema.generated';
import { roundToTotal } from '../units/decimal';

export const SURFACE_KINDS: SurfaceKind[] = ['road', 'gravel', 'trail'];
export const SURFACE_LABELS: Record<SurfaceKind, string> = { road: 'Road', gravel: 'Gravel', trail: 'Trail' };

/** The surface with the largest fraction. A tie goes to the rougher one. */
export function getDominantSurface({ road, gravel, trail }: Surface): SurfaceKind {
  if (trail >= gravel && trail >= road) return 'trail';
  return gravel >= road ? 'gravel' : 'road';
}

/** The surfaces of a course, largest first, in whole percentages that sum to 100. */
export function listSurfaceShares(surface: Surface): { kind: SurfaceKind; percent: number }[] {
  const percents = roundToTotal(
    SURFACE_KINDS.map((kind) => surface[kind] * 100),
    100,
  );
  return SURFACE_KINDS.map((kind, index) => ({ kind, percent: percents[index] ?? 0 }))
    .filter((share) => share.percent > 0)
    .sort((first, second) => second.percent - first.percent);
}

/** "70% trail, 20% gravel, 10% road". */
export function formatSurfaceMix(surface: Surface): string {
  return listSurfaceShares(surface)
    .map(({ kind, percent }) => `${percent}% ${kind}`)
    .join(', ');
}
