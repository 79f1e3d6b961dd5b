import { ok, type FlightReport } from '@turboprop/domain';
import { renderReport } from '@turboprop/report';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Action } from '../../components/action.tsx';
import { Banner, FailureBanner } from '../../components/banner.tsx';
import { Grow, Row } from '../../components/layout.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { Words } from '../../components/words.tsx';
import { useAccount } from '../../hooks/use-account.tsx';
import { useTask } from '../../hooks/use-task.ts';
import { trueNow } from '../../services/clock.ts';
import { savePdf } from '../../services/files.ts';
import { endLink, LINK_STAYS_LIVE, shareReport } from './report-actions.ts';

type Outcome = { url: string; copied: boolean } | { revoked: boolean };

/** A browser may refuse the clipboard to a tap that has waited for the server. */
const copy = async (url: string) => ({ url, copied: await setStringAsync(url).catch(() => false) });

export function ShareSheet({ report, onClose }: { report: FlightReport; onClose: () => void }) {
  const account = useAccount();
  const printing = useTask();
  const linking = useTask();
  const [outcome, setOutcome] = useState<Outcome>();

  const print = () =>
    printing.run(() =>
      savePdf(
        `${report.title} ${report.etd.slice(0, 10)}.pdf`,
        renderReport(report, { now: trueNow() }),
      ),
    );

  const share = () =>
    linking.run(async () => {
      const link = await shareReport(account, report);
      if (link.success) setOutcome(await copy(link.data));
      return link;
    });

  const revoke = () =>
    linking.run(async () => {
      const saved = await account.records.save('report', { ...report, shared: false });
      if (!saved.success) return saved;
      return ok(setOutcome({ revoked: await endLink(account, report) }));
    });

  const error = linking.error ?? printing.error;
  return (
    <Sheet title="Share the report" onClose={onClose}>
      <Words>
        Anyone with the PDF or the link sees it all, registration and seat weights included. A link
        works until you revoke it.
      </Words>
      {error && <FailureBanner error={error} />}
      {outcome && 'revoked' in outcome && (
        <Banner
          tone={outcome.revoked ? 'good' : 'caution'}
          message={outcome.revoked ? 'Link revoked' : LINK_STAYS_LIVE}
        />
      )}
      {outcome && 'url' in outcome && (
        <>
          <Banner
            tone="good"
            message={outcome.copied ? 'Link copied' : 'The link is ready'}
            action={
              outcome.copied
                ? undefined
                : { label: 'Copy', onPress: () => copy(outcome.url).then(setOutcome) }
            }
          />
          <Words selectable size="small">
            {outcome.url}
          </Words>
        </>
      )}
      <Row>
        <Grow>
          <Action icon="file-pdf-box" label="PDF" busy={printing.busy} onPress={print} />
        </Grow>
        <Grow>
          <Action icon="link-variant" label="Link" busy={linking.busy} onPress={share} />
        </Grow>
      </Row>
      {report.shared && (
        <Action
          kind="danger"
          icon="link-variant-off"
          label="Revoke link"
          disabled={linking.busy}
          onPress={revoke}
        />
      )}
    </Sheet>
  );
}
