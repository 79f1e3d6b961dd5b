import { formatCount } from '@turboprop/aero';
import { NO_FEED, type BriefingItem } from '@turboprop/domain';
import { ActivityIndicator } from 'react-native';
import { Tag } from '../../components/figures.tsx';
import { Grow, Row } from '../../components/layout.tsx';
import { Words } from '../../components/words.tsx';
import { usePalette } from '../../theme/theme.ts';
import type { ItemResult } from './use-briefing.ts';

const ITEMS: Record<BriefingItem, { title: string; one: string; many: string }> = {
  reports: { title: 'METAR/TAF', one: 'report', many: 'reports' },
  notams: { title: 'NOTAM', one: 'notice', many: 'notices' },
  winds: { title: 'Winds aloft', one: 'place on the route', many: 'places on the route' },
  frequencies: { title: 'Frequencies', one: 'frequency', many: 'frequencies' },
};

function detailOf(item: BriefingItem, result: ItemResult | undefined): string {
  if (!result) return 'Fetching…';
  if (result.status === 'unavailable') {
    return result.reason === NO_FEED ? NO_FEED : `Unavailable. ${result.reason}`;
  }
  const count = result.items.length;
  const found = count === 0 ? 'None found' : formatCount(count, ITEMS[item].one, ITEMS[item].many);
  return result.note ? `${found}. ${result.note}` : found;
}

function markOf(result: ItemResult, fetched: ItemResult | undefined) {
  if (result.status === 'unavailable') {
    const failed = fetched?.status === 'unavailable' && fetched.reason !== NO_FEED;
    return failed
      ? ({ label: 'Failed', tone: 'danger' } as const)
      : ({ label: 'Unavailable', tone: 'caution' } as const);
  }
  return result.note
    ? ({ label: 'Incomplete', tone: 'caution' } as const)
    : ({ label: fetched?.status === 'fetched' ? 'Fetched' : 'Pasted', tone: 'good' } as const);
}

interface ItemStatusProps {
  item: BriefingItem;
  /** Left out while it is being fetched. */
  result?: ItemResult;
  /** The server's part of it. */
  fetched?: ItemResult;
}

export function ItemStatus({ item, result, fetched }: ItemStatusProps) {
  const { accent } = usePalette();
  const { title } = ITEMS[item];
  const mark = result && markOf(result, fetched);
  const detail = detailOf(item, result);
  return (
    <Row
      accessible
      role="group"
      aria-live="polite"
      aria-label={`${title}: ${mark ? `${mark.label}. ` : ''}${detail}`}
    >
      <Grow>
        <Words size="strong">{title}</Words>
        <Words size="small">{detail}</Words>
      </Grow>
      {mark ? <Tag {...mark} /> : <ActivityIndicator color={accent} aria-hidden />}
    </Row>
  );
}
