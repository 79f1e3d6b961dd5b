import { Banner } from '../../components/banner.tsx';
import { useSyncStatus } from '../../hooks/use-records.ts';

/** Shows from a revocation until the server has heard of it. */
export function RevocationNotice({ reportId }: { reportId: string }) {
  if (!useSyncStatus().revoking.includes(reportId)) return null;
  return (
    <Banner
      tone="caution"
      message="The link is still public"
      detail="You revoked it. It ends when this device reaches the server."
    />
  );
}
