import { Banner } from '../../components/banner.tsx';
import { useAppSelector } from '../../store/store.ts';

export function LostCycleBanner() {
  if (!useAppSelector((state) => state.cycle.lost)) return null;
  return (
    <Banner
      tone="caution"
      message="The downloaded database could not be read"
      detail="An older one is in use. Update the database in Settings."
    />
  );
}
