import { useIsMotionReduced } from '@/theme/use-is-motion-reduced';

export function useStackOptions() {
  const isMotionReduced = useIsMotionReduced();

  return { headerShown: false, cardStyle: { flex: 1 }, ...(isMotionReduced && { animation: 'none' }) };
}
