import { router } from 'expo-router';

export function openSearch(): void {
  router.navigate('/search');
}
