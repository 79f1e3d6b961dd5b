import { Banner } from '../../components/banner.tsx';
import { useOnline } from '../../hooks/use-account.tsx';
import { CONNECTION_NEEDED } from '../../services/api-client.ts';

export function OfflineNotice() {
  if (useOnline()) return null;
  return (
    <Banner
      tone="caution"
      message={CONNECTION_NEEDED}
      detail="A plan needs the weather. You can prepare the load and the route now, and they will be kept."
    />
  );
}
