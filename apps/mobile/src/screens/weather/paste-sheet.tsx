import type { PastedBriefing } from '@turboprop/domain';
import { describePage, pageOf, pasteBriefing } from '@turboprop/weather';
import { useDeferredValue, useMemo, useState } from 'react';
import { Action } from '../../components/action.tsx';
import { Banner, FailureBanner } from '../../components/banner.tsx';
import { Sheet } from '../../components/sheet.tsx';
import { TextField } from '../../components/text-field.tsx';
import { useNavdata } from '../../hooks/use-navdata.ts';
import { trueNow } from '../../services/clock.ts';

interface PasteSheetProps {
  open: boolean;
  onPaste: (page: PastedBriefing) => void;
  onClose: () => void;
}

const UNREAD_SHOWN = 5;

function Findings({ page }: { page: PastedBriefing }) {
  const read = pageOf(page);
  const { unread } = read;
  const more = unread.length > UNREAD_SHOWN ? [`and ${unread.length - UNREAD_SHOWN} more`] : [];
  return (
    <>
      <Banner tone="good" message={`Found ${describePage(read)}`} />
      {unread.length > 0 && (
        <Banner
          tone="caution"
          message="Could not be read"
          detail={[
            ...unread.slice(0, UNREAD_SHOWN).map((text) => text.slice(0, 200)),
            ...more,
          ].join('\n\n')}
        />
      )}
    </>
  );
}

function PasteForm({ text, onText, onPaste, onClose }: FormProps) {
  const { result: navdata, retry } = useNavdata();
  const settled = useDeferredValue(text);
  const read = useMemo(
    () =>
      navdata?.success && settled.trim()
        ? pasteBriefing(settled, trueNow(), navdata.data)
        : undefined,
    [navdata, settled],
  );
  const page = settled === text && read?.success ? read.data : undefined;

  function use(pasted: PastedBriefing) {
    onPaste(pasted);
    onText('');
    onClose();
  }

  return (
    <Sheet
      title="Paste a briefing"
      onClose={onClose}
      footer={
        <Action
          kind="primary"
          label="Use this briefing"
          disabled={!page}
          onPress={() => page && use(page)}
        />
      }
    >
      {navdata?.success === false && <FailureBanner error={navdata.error} onRetry={retry} />}
      <TextField
        label="Briefing text"
        hint="METARs, TAFs, NOTAMs and FB winds, in any order. Headings do no harm."
        error={read?.success === false ? read.error.message : undefined}
        multiline
        numberOfLines={6}
        autoCapitalize="characters"
        autoCorrect={false}
        value={text}
        onChangeText={onText}
      />
      {read?.success && <Findings page={read.data} />}
    </Sheet>
  );
}

type FormProps = Omit<PasteSheetProps, 'open'> & { text: string; onText: (text: string) => void };

/** The text outlives the sheet, so that closing it by mistake loses nothing. */
export function PasteSheet({ open, ...props }: PasteSheetProps) {
  const [text, setText] = useState('');
  return open ? <PasteForm {...props} text={text} onText={setText} /> : null;
}
