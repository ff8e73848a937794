import { useCanOpenRoute } from '../../navigation/useAppNavigation';

/** False for someone who manages roles without seeing who holds them. */
export function useCanViewMembers(): boolean {
  return useCanOpenRoute()('Member');
}
