import { useServices } from '@/hooks/useServices';

/** The platform's ad. For lists and detail pages, never editors or simulators. */
export function AdBanner({ placement }: { placement: 'list' | 'detail' }) {
  const { AdSlot } = useServices();
  return <AdSlot placement={placement} />;
}
